import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getItemIcon } from '@/components/health/healthAppearance';
import { openHistory } from '@/components/history/historyNavigation';
import { RecordRow } from '@/components/record/RecordRow';
import {
  Icon,
  ListGroup,
  ListRow,
  QueryBoundary,
  Section,
  type IconName,
  TruncatedList,
} from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import {
  getIssueFilter,
  type IssueScope,
  type RecurringIssues,
} from '@/db/analytics/recurringIssues';
import { isRoutine, type IssueSubject, type RecurringIssue } from '@/domain/recurringIssues';
import { useIssueRecords } from '@/hooks/analytics/useAnalyticsQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { getItemName } from '@/i18n/healthPhrases';

interface RecurringIssuesSectionProps {
  issues: RecurringIssues;
  scope: IssueScope;
}

interface IssueProps {
  issue: RecurringIssue;
  scope: IssueScope;
}

function describeSubject(subject: IssueSubject, t: TFunction): { name: string; icon: IconName } {
  switch (subject.kind) {
    case 'category':
      return { name: t(`record.category.${subject.key}`), icon: 'repeat-outline' };
    case 'item':
      return { name: getItemName(subject, t), icon: getItemIcon(subject.key) };
    case 'part':
      return { name: subject.name, icon: 'cog-outline' };
  }
}

export function RecurringIssuesSection(props: RecurringIssuesSectionProps): ReactElement {
  const { categories, repairs } = props.issues;
  const { t } = useTranslation();
  const renderIssue = (issue: RecurringIssue) => (
    <IssueRow
      key={`${issue.subject.kind} ${issue.subject.key}`}
      issue={issue}
      scope={props.scope}
    />
  );
  return (
    <>
      <Section
        title={t('analytics.recurring.title')}
        detail={t('analytics.recurring.categoryWindow')}
      >
        <ListGroup>
          {categories.map(renderIssue)}
          {categories.length === 0 && (
            <ListRow
              icon="checkmark-circle-outline"
              iconTone="success"
              title={t('analytics.recurring.none')}
              subtitle={t('analytics.recurring.rule')}
            />
          )}
        </ListGroup>
      </Section>
      {repairs.length > 0 && (
        <Section
          title={t('analytics.recurring.repairs')}
          detail={t('analytics.recurring.repairWindow')}
        >
          <ListGroup>
            <TruncatedList items={repairs} renderItem={renderIssue} />
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function IssueRow({ issue, scope }: IssueProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatInteger, formatMoney } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, icon } = describeSubject(issue.subject, t);
  const countKey = isRoutine(issue.subject) ? 'routineCount' : 'count';
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        icon={icon}
        title={name}
        titleLineCount={2}
        subtitle={t(`analytics.recurring.${countKey}`, { total: formatInteger(issue.recordCount) })}
        value={formatMoney(issue.spendMinor)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={{ backgroundColor: colors.background }}>
          <IssueRecords issue={issue} scope={scope} name={name} />
        </View>
      )}
    </>
  );
}

function IssueRecords({ issue, scope, name }: IssueProps & { name: string }): ReactElement {
  const { subject, recordCount } = issue;
  const { t } = useTranslation();
  const query = useIssueRecords(scope, subject);
  const openAllRecords = (): void =>
    openHistory({
      ...getIssueFilter(scope, subject.kind),
      ...(subject.kind === 'category'
        ? { category: subject.key }
        : { category: 'repair', search: name }),
    });
  return (
    <QueryBoundary query={query} isCompact>
      {(views) => (
        <>
          {views.map((view) => (
            <RecordRow key={view.record.id} view={view} />
          ))}
          {views.length < recordCount && (
            <ListRow
              hasChevron
              title={t('analytics.recurring.openHistory')}
              titleTone="primary"
              onPress={openAllRecords}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
