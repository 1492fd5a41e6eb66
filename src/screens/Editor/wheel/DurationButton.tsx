import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useShowDialog } from '@/components/modals/DialogHost';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatClock } from '@/core/duration';
import { usePalette } from '@/theme/useTheme';

import { useEditorStyles } from '../EditorScreen.styles';
import { DurationPicker, type DurationProps } from './DurationPicker';

interface DurationButtonProps extends DurationProps {
  title: string;
  /** With a caption the button is a tile. Without one it fits in a round's row. */
  caption?: string;
  /** True if the rounds that it sets currently differ. */
  isMixed?: boolean;
}

/** A duration in its phase's colour, which opens the wheel. */
export const DurationButton = ({ title, caption, isMixed, ...duration }: DurationButtonProps) => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const { text: color, tint } = usePalette().phases[duration.kind];
  const showDialog = useShowDialog();
  const valueText = isMixed ? t('editor.mixed') : formatClock(duration.valueSec);
  return (
    <Touchable
      aria-label={`${title}, ${valueText}`}
      style={[caption ? styles.tile : styles.roundTime, { backgroundColor: tint }]}
      onPress={() => {
        Keyboard.dismiss();
        // The wheel's lists must not be rendered inside the list of rounds, or they would not scroll.
        showDialog({
          title,
          renderContent: (onClose) => <DurationPicker {...duration} onClose={onClose} />,
        });
      }}
    >
      {caption !== undefined && (
        <Text variant="tiny" style={{ color }}>
          {caption}
        </Text>
      )}
      <Text variant={caption ? 'heading' : 'figure'} style={{ color }}>
        {valueText}
      </Text>
    </Touchable>
  );
};
