import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../data/sightings/contract/grid';
import { formatCoordinates } from '../../data/sightings/map/geometry';
import { getCountBand, type MapCell } from '../../data/sightings/map/mapCells';
import { Footnote } from '../Footnote';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from '../Sheet';
import { CountMarker } from './CountMarker';

const MAX_ROW_COUNT = 50;

interface CellListProps {
  /** With the highest count first. */
  cells: MapCell[];
  describePosition(position: Coordinates): string | undefined;
  onSelect(cell: MapCell): void;
}

function CellList({ cells, describePosition, onSelect }: CellListProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <>
      <ListGroup>
        {cells.slice(0, MAX_ROW_COUNT).map((cell) => (
          <ListRow
            key={cell.cellId}
            title={describePosition(cell.position) ?? formatCoordinates(cell.position)}
            subtitle={[t('reportCount', { count: cell.count }), ...cell.genera].join(' · ')}
            leading={
              <View style={styles.marker}>
                <CountMarker band={getCountBand(cell.count)} />
              </View>
            }
            onPress={() => onSelect(cell)}
          />
        ))}
      </ListGroup>
      {cells.length > MAX_ROW_COUNT && (
        <Footnote text={t('list.truncated', { limit: MAX_ROW_COUNT })} />
      )}
    </>
  );
}

/** The visible cells as a list, which is also how a screen reader reads the map. */
export function CellListSheet({
  isVisible,
  onClose,
  ...listProps
}: CellListProps & Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Sheet isVisible={isVisible} title={t('list.title')} onClose={onClose}>
      <CellList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ marker: { width: 16, alignItems: 'center' } });
