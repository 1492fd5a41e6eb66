import { View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: palette.muted,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.muted },
  thumbOn: { backgroundColor: palette.ink },
}));

/** A switch whose whole row is the touch target. */
export const SwitchRow = ({ isOn, onChange, ...texts }: SwitchRowProps) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...texts}
    />
  );
};
