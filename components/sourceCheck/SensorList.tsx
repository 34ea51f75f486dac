import type { ReactElement } from 'react';

import { EmptyBox } from '@/components/ui/EmptyBox';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { sensorStrings as strings } from '@/content/strings/sensor';
import type { DiscoveredSensor } from '@/lib/heart/heartSource';

const NEARBY_RSSI_DBM = -70;

type SensorListProps = { sensors: DiscoveredSensor[]; onSelect: (sensorId: string) => void };

export function SensorList({ sensors, onSelect }: SensorListProps): ReactElement {
  if (sensors.length === 0) return <EmptyBox icon="radio-outline" message={strings.scanning} />;
  return (
    <RowGroup>
      {sensors.map(({ id, name, rssi }) => (
        <ListRow
          key={id}
          icon="heart-outline"
          color="visualize"
          title={name ?? strings.unnamed}
          caption={rssi >= NEARBY_RSSI_DBM ? strings.nearby : strings.distant}
          onPress={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}
