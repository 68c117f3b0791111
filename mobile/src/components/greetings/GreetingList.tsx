import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList, View, type SectionListRenderItemInfo } from 'react-native';

import type { Greeting, GreetingTarget } from '../../api/greetings';
import { createThemedStyles } from '../../theme';
import { findGreeting, getTargetKey } from '../../utils/greetingTargets';
import { OfflineBanner } from '../OfflineBanner';
import {
  IconTile,
  ListItem,
  RowGroupCell,
  SectionTitle,
  Text,
  useRefreshControl,
  useScreenPadding,
} from '../ui';
import { DefaultGreetingCard } from './DefaultGreetingCard';
import { GreetingRow } from './GreetingRow';
import {
  buildGreetingSections,
  type GreetingSection,
  type GreetingSlot,
  type RuleKind,
} from './greetingSections';
import { UnsetGreetingRow } from './UnsetGreetingRow';

const DEFAULT_TARGET: GreetingTarget = { kind: 'default' };
/** One screenful. The list counts each section's header and footer as a cell. */
const INITIAL_CELL_COUNT = 16;

interface GreetingListProps {
  greetings: Greeting[];
  /** When `greetings` was last fetched. */
  updatedAt: number;
  onAddRule: (kind: RuleKind) => void;
  onRefresh: () => Promise<unknown>;
}

export function GreetingList({ greetings, updatedAt, onAddRule, onRefresh }: GreetingListProps) {
  const { t } = useTranslation('greetings');
  const styles = useStyles();
  const navigation = useNavigation();
  const screenPadding = useScreenPadding();
  const refreshControl = useRefreshControl(onRefresh);

  function renderSlot({ item, index, section }: SectionListRenderItemInfo<GreetingSlot>) {
    const openEditor = () => navigation.navigate('GreetingEditor', item.target);
    return (
      <RowGroupCell isFirst={index === 0} isLast={index === section.data.length - 1}>
        {item.greeting ? (
          <GreetingRow greeting={item.greeting} onPress={openEditor} />
        ) : (
          <UnsetGreetingRow target={item.target} onPress={openEditor} />
        )}
      </RowGroupCell>
    );
  }

  function renderSectionFooter({ section: { key, data } }: { section: GreetingSection }) {
    if (key !== 'special' && data.length === 0) {
      return (
        <RowGroupCell isFirst isLast>
          <ListItem
            title={t(`add.${key}.label`)}
            subtitle={t(`add.${key}.description`)}
            leading={<IconTile icon="plus" />}
            onPress={() => onAddRule(key)}
          />
        </RowGroupCell>
      );
    }
    return key === 'group' && data.length > 1 ? (
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {t('groupPrecedence')}
      </Text>
    ) : null;
  }

  return (
    <SectionList<GreetingSlot, GreetingSection>
      sections={buildGreetingSections(greetings)}
      keyExtractor={({ target }) => getTargetKey(target)}
      renderItem={renderSlot}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle title={t(`sections.${section.key}`)} />
        </View>
      )}
      renderSectionFooter={renderSectionFooter}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      contentContainerStyle={screenPadding}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner updatedAt={updatedAt} />
          <DefaultGreetingCard
            greeting={findGreeting(greetings, DEFAULT_TARGET)}
            onEdit={() => navigation.navigate('GreetingEditor', DEFAULT_TARGET)}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md },
  sectionHeader: { paddingVertical: spacing.md },
  note: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
}));
