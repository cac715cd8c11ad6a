import type { FormListing } from '@waypost/domain/apps';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/base/Icon';
import { LinkGroup, LinkRow } from '@/components/base/LinkGroup';
import { useServices } from '@/contexts/session';
import { useAction } from '@/hooks/useAction';

export function ExportGroup({ forms }: { forms: FormListing[] }) {
  const { t } = useTranslation();
  const exportCsv = useAction(useServices().reports.exportCsv);
  const end = <Icon name={exportCsv.isBusy ? 'hourglass-outline' : 'share-outline'} />;
  return (
    <LinkGroup title={t('reports.export')}>
      {forms.map(({ id, title }) => (
        <LinkRow
          key={id}
          icon="grid-outline"
          title={title}
          end={end}
          onPress={() => exportCsv.run(id)}
        />
      ))}
    </LinkGroup>
  );
}
