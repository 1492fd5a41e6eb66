import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/navigation/routes';
import { layout } from '@/theme/layoutStyles';

import { useSetupStyles } from './TestSetupScreen.styles';
import type { useTeamSelection } from './useTeamSelection';

export const TeamPicker = ({ team }: { team: ReturnType<typeof useTeamSelection> }) => {
  const { t } = useTranslation();
  const styles = useSetupStyles();
  const navigation = useAppNavigation();
  const { athletes, checkedAthletes, groupPicker } = team;

  const rosterButtons = (
    <ButtonRow>
      <Button
        variant="secondary"
        isCompact
        icon="clipboard-outline"
        label={t('paste.open')}
        testID="paste-list"
        onPress={() => navigation.navigate('ClassList')}
      />
      <Button
        variant="secondary"
        isCompact
        icon="people-outline"
        label={t('roster.title')}
        testID="roster"
        onPress={() => navigation.navigate('Roster')}
      />
    </ButtonRow>
  );

  if (athletes.length === 0) {
    return (
      <Card tab={t('roster.emptyTitle')}>
        <Text tone="muted">{t('roster.emptyMessage')}</Text>
        {rosterButtons}
      </Card>
    );
  }

  return (
    <>
      {groupPicker && <ChipGroup arrangement="scroll" {...groupPicker} />}
      <View style={layout.spreadRow}>
        <Text variant="strong" aria-live="polite" style={layout.fill}>
          {t('setup.checkedCount', { checked: checkedAthletes.length, total: athletes.length })}
        </Text>
        <Button
          variant="secondary"
          isCompact
          label={t(team.isFullySelected ? 'setup.selectNone' : 'setup.selectAll')}
          testID="select-all"
          onPress={team.toggleAll}
        />
      </View>
      <View style={layout.wrappingRow}>
        {athletes.map((athlete) => {
          const isChecked = checkedAthletes.includes(athlete);
          return (
            <Touchable
              key={athlete.id}
              role="checkbox"
              aria-checked={isChecked}
              style={[layout.row, styles.athlete]}
              onPress={() => team.toggleAthlete(athlete.id)}
            >
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                tone={isChecked ? 'accentText' : 'muted'}
              />
              <Text variant="small" style={layout.fill}>
                {athlete.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {rosterButtons}
    </>
  );
};
