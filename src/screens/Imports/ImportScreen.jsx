import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { useImport } from '../../hooks/useImports';
import { useShareFile } from '../../hooks/useShareFile';
import { joinParts } from '../../utils/format';
import { buildCountEffects, buildOpeningEffects } from './importEffects';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

export function ImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const flow = useImport(kind);
  const { preview, progress, result } = flow;

  return (
    <Screen
      title={t('imports.title')}
      subtitle={t(`imports.kinds.${kind}.name`)}
    >
      {preview ? (
        <ImportPreview
          key={preview.file.uri}
          kind={kind}
          preview={preview}
          isBusy={Boolean(progress)}
          onChangeOptions={flow.changeOptions}
        />
      ) : (
        <ImportIntro kind={kind} failure={flow.failure} />
      )}
      <Footer>
        {progress ? (
          <ImportProgress {...progress} />
        ) : (
          <ImportButtons kind={kind} flow={flow} />
        )}
      </Footer>
      {result && (
        <ResultSheet
          title={t(`imports.kinds.${kind}.done`)}
          subtitle={joinParts(result.documentNo, preview.file.name)}
          effects={[
            ...buildCountEffects(result),
            ...buildOpeningEffects(kind, result),
          ]}
          extraButton={
            result.documentNo && (
              <Button
                fill
                variant="secondary"
                label={t('imports.showStock')}
                onPress={() => navigation.replace('Stock')}
              />
            )
          }
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}

function ImportButtons({ kind, flow }) {
  const { t } = useTranslation();
  const template = useShareFile();

  if (!flow.preview) {
    return (
      <>
        <Button
          fill
          variant="secondary"
          icon={Download}
          label={t('imports.template')}
          isLoading={template.isPending}
          onPress={() => template.shareDownload(`/imports/${kind}/template`)}
        />
        <Button
          fill
          icon={FileUp}
          label={t('imports.pick')}
          onPress={flow.pickFile}
        />
      </>
    );
  }
  return (
    <>
      <Button
        fill
        variant="secondary"
        label={t('imports.pickAnother')}
        onPress={flow.pickFile}
      />
      <Button
        fill
        label={t('imports.confirm')}
        disabled={flow.preview.report.errorCount > 0}
        onPress={flow.confirm}
      />
    </>
  );
}
