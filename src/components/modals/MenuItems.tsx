import { StyleSheet } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { SPACE } from '@/theme/metrics';

import { ScrollBody } from '../layout/ScrollBody';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MenuItem {
  label: string;
  icon?: IconName;
  /** Set on every item of a menu that chooses one value. */
  isChecked?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface Menu {
  items: MenuItem[];
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingBottom: 0 },
  item: { minHeight: 50, gap: 14, paddingVertical: SPACE.xs },
});

/** The content of a sheet that offers actions or values. */
export const MenuItems = ({ items, onClose }: Menu & { onClose: () => void }) => (
  <ScrollBody contentStyle={styles.list}>
    {items.map(({ label, icon, isChecked, isDisabled, isDestructive, onSelect }, index) => (
      <Touchable
        key={index}
        role={isChecked === undefined ? 'button' : 'radio'}
        aria-checked={isChecked}
        disabled={isDisabled}
        style={[layout.row, styles.item]}
        onPress={() => {
          onSelect();
          onClose();
        }}
      >
        {icon && <Icon name={icon} size={22} tone={isDestructive ? 'danger' : 'muted'} />}
        <Text tone={isDestructive ? 'danger' : 'text'} style={layout.fill}>
          {label}
        </Text>
        {isChecked && <Icon name="checkmark" size={22} tone="accentText" />}
      </Touchable>
    ))}
  </ScrollBody>
);
