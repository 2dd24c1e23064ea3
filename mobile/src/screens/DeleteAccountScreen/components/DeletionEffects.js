import { useCurrentUser } from '../../../api/me';
import { DataExportRow } from '../../../components/account/DataExportRow';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { Card } from '../../../components/ui/Card';
import { IconList } from '../../../components/ui/IconList';
import { ListGroup } from '../../../components/ui/ListGroup';
import { listErasedData, listRetainedData } from '../describeDeletion';

export function DeletionEffects({ preview }) {
  const user = useCurrentUser();
  return (
    <>
      <ScreenIntro title="Before you go" message="Deleting your account can’t be undone." />
      <Card title="What we erase">
        <IconList items={listErasedData(preview)} />
      </Card>
      <Card title="What stays">
        <IconList items={listRetainedData(preview, user)} />
      </Card>
      <ListGroup>
        <DataExportRow />
      </ListGroup>
    </>
  );
}
