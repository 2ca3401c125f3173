import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useToast } from '@/components/ui/Toast';
import { importFiles, type ImportKind } from '@/constants/importFiles';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useServices } from '@/contexts/ServicesContext';

import { ExampleTable } from './ExampleTable';
import { ImportStep, type ImportStepProps } from './ImportStep';

const KIND_OPTIONS = (['games', 'players', 'touchdowns'] as const).map((value) => ({
  value,
  label: importFiles[value].label,
}));

type ChooseFileStepProps = ImportStepProps & { onKindChange: (kind: ImportKind) => void };

export function ChooseFileStep({ fileImport, onKindChange }: ChooseFileStepProps) {
  const { kind } = fileImport;
  const toast = useToast();
  const { sharing } = useServices();
  const hasPlayers = useAdminPool().format === 'tdcalls';
  const { label, summary, rows, optionalColumns } = importFiles[kind];

  function shareTemplate() {
    const contents = rows.map((row) => `${row.join(',')}\r\n`).join('');
    sharing
      .shareFile({ name: `${kind}.csv`, contents, mimeType: 'text/csv' })
      .catch(() => toast.showError('The template couldn’t be shared. Try again.'));
  }

  return (
    <ImportStep
      fileImport={fileImport}
      footer={
        <>
          <Button label="Choose file" icon="document-outline" onPress={fileImport.chooseFile} />
          <Button
            label="Get a template"
            variant="text"
            icon="share-outline"
            isCompact
            onPress={shareTemplate}
          />
        </>
      }
    >
      {hasPlayers && (
        <PillSwitch
          label="What to import"
          options={KIND_OPTIONS}
          value={kind}
          onChange={onKindChange}
        />
      )}
      <SectionHeading title={`${label} file`} detail="CSV or Excel, up to 5 MB" />
      <AppText variant="bodyLarge">{summary}</AppText>
      <ExampleTable rows={rows} />
      <AppText color="textSecondary">{optionalColumns}</AppText>
      <Banner
        icon="eye-outline"
        message="You’ll see a preview first. Nothing changes until you confirm."
      />
    </ImportStep>
  );
}
