import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNoteTooLong, MAX_NOTE_LENGTH, RPE_VALUES, type Feel } from '@/core/history/feel';
import { layout } from '@/theme/layoutStyles';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Card } from '../ui/Card';
import { FormField, FormLabel } from '../ui/FormField';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const useStyles = createThemedStyles((palette) => ({
  option: {
    flexBasis: '17%',
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: palette.control,
  },
  options: { gap: 6 },
  checkedOption: { backgroundColor: palette.accent },
}));

export const FeelFields = ({ feel, onChange }: { feel: Feel; onChange: (feel: Feel) => void }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const checkedRpe = RPE_VALUES.find((rpe) => rpe === feel.rpe);
  return (
    <Card>
      <View>
        <FormLabel>{t('feel.effort')}</FormLabel>
        <Text variant="subheading">
          {checkedRpe ? t(`feel.levels.${checkedRpe}`) : t('feel.scale')}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('feel.effort')}
        style={[layout.wrappingRow, styles.options]}
      >
        {RPE_VALUES.map((rpe) => (
          <Touchable
            key={rpe}
            role="radio"
            aria-checked={rpe === checkedRpe}
            accessibilityHint={t(`feel.levels.${rpe}`)}
            style={[styles.option, rpe === checkedRpe && styles.checkedOption]}
            onPress={() => onChange({ note: feel.note, rpe: rpe === checkedRpe ? undefined : rpe })}
          >
            <Text variant="heading" tone={rpe === checkedRpe ? 'ink' : 'text'}>
              {rpe}
            </Text>
          </Touchable>
        ))}
      </View>
      <FormField
        label={t('feel.note')}
        placeholder={t('feel.notePlaceholder')}
        multiline
        value={feel.note}
        error={isNoteTooLong(feel) ? t('feel.noteTooLong', { max: MAX_NOTE_LENGTH }) : undefined}
        onChangeText={(note) => onChange({ rpe: feel.rpe, note })}
      />
    </Card>
  );
};
