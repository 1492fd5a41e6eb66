const { name, slug, version, orientation, userInterfaceStyle, web } = require('../app.json').expo;

// Native builds are generated from the root project, so its plugins and icons are not needed here.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  web: { ...web, favicon: `../${web.favicon}` },
};
