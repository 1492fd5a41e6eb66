import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatClock } from '@/core/duration';
import { usePalette } from '@/theme/useTheme';

import { useEditorStyles } from '../EditorScreen.styles';
import { DurationSheet, type DurationProps } from './DurationSheet';

interface DurationButtonProps extends DurationProps {
  /** With a caption the button is a tile. Without one it fits in a round's row. */
  caption?: string;
  /** True if the rounds that it sets currently differ. */
  isMixed?: boolean;
}

/** A duration in its phase's colour, which opens the wheel. */
export const DurationButton = ({ caption, isMixed, ...duration }: DurationButtonProps) => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const { text: color, tint } = usePalette().phases[duration.kind];
  const [isOpen, setIsOpen] = useState(false);
  const valueText = isMixed ? t('editor.mixed') : formatClock(duration.valueSec);
  return (
    <>
      <Touchable
        aria-label={`${duration.title}, ${valueText}`}
        style={[caption ? styles.tile : styles.roundTime, { backgroundColor: tint }]}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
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
      {isOpen && <DurationSheet {...duration} onClose={() => setIsOpen(false)} />}
    </>
  );
};
