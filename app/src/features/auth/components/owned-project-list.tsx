import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { PROJECT_TYPE_ICONS } from '@/components/ui/project-type-icons';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { useFirebase } from '@/infrastructure/dependencies';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMemberships } from '@/infrastructure/session/session.hook';
import { getProjectReference } from '@/infrastructure/session/session.service';

function OwnedProjectRow({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { firestore } = useFirebase();
  const { data: project, isPending } = useLiveDocument(getProjectReference({ firestore, projectId }));
  if (isPending) return <ListRow leading={<Spinner />} />;
  if (!project) return <ListRow subtitle={t('states.loadFailed')} />;
  return (
    <ListRow
      title={project.name}
      leading={<IconTile icon={PROJECT_TYPE_ICONS[project.type]} tone="danger" size={32} />}
    />
  );
}

/** The projects that are deleted with the account. */
export function OwnedProjectList(): ReactNode {
  const { t } = useTranslation('auth');
  const ownerships = useMemberships().filter(({ role }) => role === 'owner');
  if (ownerships.length === 0) return null;
  return (
    <Section title={t('deletion.ownedProjects')} description={t('deletion.ownedProjectsDetail')}>
      <RowGroup>
        {ownerships.map(({ projectId }) => (
          <OwnedProjectRow key={projectId} projectId={projectId} />
        ))}
      </RowGroup>
    </Section>
  );
}
