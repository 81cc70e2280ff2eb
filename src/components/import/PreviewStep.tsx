import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import { Button, Notice, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';
import { useImportPlan } from '@/hooks/import/useImportQueries';
import { type ImportOutcome, useImportWrite } from '@/hooks/import/useImportWrite';
import { useCurrency } from '@/hooks/useCurrency';
import { NEW_VEHICLE } from '@/services/import/plan/planTypes';
import type { ImportSource } from '@/services/import/readImportFile';
import { writeImport } from '@/services/import/writeImport';
import { spacing } from '@/theme';

import type { ChoiceProps } from './choiceProps';
import { CostTypesSection } from './CostTypesSection';
import { FileStatus } from './FileStatus';
import { ImportProgress } from './ImportProgress';
import { ImportStep } from './ImportStep';
import { ImportSummary } from './ImportSummary';
import { countOpenQuestions, QuestionsSection } from './QuestionsSection';
import { SampleRecords } from './SampleRecords';
import { SkippedRowsSection } from './SkippedRowsSection';
import { VehiclesSection } from './VehiclesSection';

interface PreviewStepProps extends Omit<ChoiceProps, 'plan'> {
  source: ImportSource;
  onImported: (outcome: ImportOutcome) => void;
  onPickFile: () => void;
  onBack: () => void;
}

export function PreviewStep({
  source,
  choices,
  onChange,
  onImported,
  onPickFile,
  onBack,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useAccount();
  const currency = useCurrency();
  const { formatMainContent } = useImportPhrases();
  const write = useImportWrite(onImported);
  const { data: plan, error, isFetching } = useImportPlan(source, choices);

  if (write.progress !== null)
    return <ImportProgress progress={write.progress} onCancel={write.cancel} />;
  if (plan === undefined || error)
    return <FileStatus error={error} onBack={onBack} onPickFile={onPickFile} />;

  const vehiclePlans = plan.vehicles.filter(({ isAffected }) => isAffected);
  const startImport = (): void =>
    write.start(async (options) => ({
      batch: await database.write((transaction) => writeImport(transaction, plan, options)),
      vehicles: vehiclePlans.map(({ vehicle }) => vehicle),
      hasGuessedDetails:
        plan.format !== 'odoledger' && vehiclePlans.some(({ target }) => target === NEW_VEHICLE),
    }));
  const choiceProps = { plan, choices, onChange };
  const openQuestionCount = countOpenQuestions(choiceProps);
  const importFooter = (
    <>
      {write.error !== null && <SaveFailureNotice />}
      {openQuestionCount > 0 && (
        <Text variant="secondary" tone="subtle" align="center">
          {t('import.preview.answerFirst', { count: openQuestionCount })}
        </Text>
      )}
      <Button
        label={t('import.preview.submit', { content: formatMainContent(plan) })}
        disabled={openQuestionCount > 0}
        isLoading={isFetching}
        onPress={startImport}
      />
    </>
  );

  return (
    <ImportStep
      title={t('import.preview.title')}
      onBack={onBack}
      footer={
        plan.recordCount + plan.readingCount > 0 ? (
          importFooter
        ) : (
          <Button variant="secondary" label={t('import.chooseAnotherFile')} onPress={onPickFile} />
        )
      }
    >
      <View style={styles.sections}>
        <ImportSummary plan={plan} />
        {plan.foreignCurrencies.length > 0 && (
          <Notice
            message={t('import.preview.foreignCurrency', {
              currencies: plan.foreignCurrencies.join(', '),
              currency,
            })}
          />
        )}
        <QuestionsSection {...choiceProps} />
        <VehiclesSection {...choiceProps} />
        <CostTypesSection {...choiceProps} />
        <SampleRecords plan={plan} />
        <SkippedRowsSection rows={plan.skippedRows} />
      </View>
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
