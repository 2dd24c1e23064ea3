import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../../api/me';
import { DataExportRow } from '../../../components/account/DataExportRow';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { Card } from '../../../components/ui/Card';
import { IconList } from '../../../components/ui/IconList';
import { ListGroup } from '../../../components/ui/ListGroup';
import { Notice } from '../../../components/ui/Notice';
import { describeUnpayableMoney, listErasedData, listRetainedData } from '../describeDeletion';

export function DeletionEffects({ preview }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const payoutWarning = describeUnpayableMoney(preview);
  return (
    <>
      <ScreenIntro title="Before you go" message="Deleting your account can’t be undone." />
      {payoutWarning && (
        <Notice
          tone="caution"
          title="Set up payouts first"
          message={payoutWarning}
          action={{ label: 'Set up payouts', onPress: () => navigation.navigate('Earnings') }}
        />
      )}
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
