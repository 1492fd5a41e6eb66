import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormLabel } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { describePerson } from '@/i18n/personText';
import { useAppNavigation } from '@/navigation/routes';
import { layout } from '@/theme/layoutStyles';

import { useRosterGroup } from '../shared/useRosterGroup';

export const RosterScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { group, athletes, groupPicker } = useRosterGroup();

  return (
    <Screen
      title={t('roster.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="add"
            label={t('roster.add')}
            onPress={() => navigation.navigate('Athlete', { group })}
          />
          <Button
            icon="clipboard-outline"
            label={t('paste.open')}
            testID="paste-list"
            onPress={() => navigation.navigate('ClassList')}
          />
        </ButtonRow>
      }
    >
      <FlatList
        data={athletes}
        initialNumToRender={14}
        contentContainerStyle={[layout.scrollContent, layout.tightStack]}
        ListHeaderComponent={
          <View style={layout.stack}>
            {groupPicker && <ChipGroup arrangement="scroll" {...groupPicker} />}
            {athletes.length > 0 && (
              <FormLabel>{t('count.athletes', { count: athletes.length })}</FormLabel>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState title={t('roster.emptyTitle')} message={t('roster.emptyMessage')} />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={describePerson(item)}
            testID="athlete-row"
            onPress={() => navigation.navigate('Athlete', { athleteId: item.id })}
          />
        )}
      />
    </Screen>
  );
};
