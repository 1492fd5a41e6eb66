import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { useShowDialog } from '@/components/modals/DialogHost';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listColumnCells } from '@/core/roster/classList/readTable';
import { COLUMN_ROLES } from '@/core/roster/classList/terms';
import { joinParts } from '@/i18n/format';
import { layout } from '@/theme/layoutStyles';

import { useClassListStyles } from './ClassListScreen.styles';
import type { ClassList } from './useClassList';

/** Shows how each non-empty column was understood, and lets the user change it. */
export const ColumnRoles = ({ list: { table, roles, setRole } }: { list: ClassList }) => {
  const { t } = useTranslation();
  const styles = useClassListStyles();
  const showDialog = useShowDialog();

  const chooseRole = (columnIndex: number) =>
    showDialog({
      title: t('classList.column', { number: columnIndex + 1 }),
      items: COLUMN_ROLES.map((role) => ({
        label: t(`classList.roles.${role}`),
        isChecked: role === roles[columnIndex],
        onSelect: () => setRole(columnIndex, role),
      })),
    });

  return (
    <Section title={t('classList.columns')}>
      <View style={layout.wrappingRow}>
        {roles.map((role, columnIndex) => {
          const [firstCell] = listColumnCells(table, columnIndex);
          if (firstCell === undefined) return null;
          return (
            <Touchable
              key={columnIndex}
              testID="column-role"
              style={[layout.row, styles.column]}
              onPress={() => chooseRole(columnIndex)}
            >
              <View style={layout.fill}>
                <Text variant="tiny" tone="muted" numberOfLines={1}>
                  {joinParts(table.header?.[columnIndex], firstCell)}
                </Text>
                <Text variant="strong" tone={role === 'ignored' ? 'muted' : 'text'}>
                  {t(`classList.roles.${role}`)}
                </Text>
              </View>
              <Icon name="chevron-down" size={16} tone="muted" />
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
};
