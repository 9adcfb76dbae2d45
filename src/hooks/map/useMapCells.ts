import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { selectToday } from '../../data/device/deviceSlice';
import type { Genus } from '../../data/sightings/contract/genera';
import { formatCellsQuery } from '../../data/sightings/contract/schemas';
import { getViewportQuery } from '../../data/sightings/contract/viewportQuery';
import type { MapViewport } from '../../data/sightings/map/geometry';
import { loadCells } from '../../data/sightings/map/loadCells';
import { findSnapshot } from '../../data/sightings/map/mapCache';
import { getMapCells, type MapCell } from '../../data/sightings/map/mapCells';
import {
  selectAcceptedReports,
  selectCellsStatus,
  selectIsOnline,
  selectSnapshots,
  type CellsStatus,
} from '../../data/sightings/sightingsSlice';
import { useOnResume } from '../useOnResume';
import { useAppDispatch, useAppSelector } from '../useStore';

export interface MapCells {
  /** The latest reply, or the closest cached one until there is a reply. */
  cells: MapCell[];
  /** When `cells` were fetched. Undefined when there is neither a reply nor a cached one. */
  fetchedAt?: string;
  status: CellsStatus;
  reload(): void;
}

export function useMapCells(viewport: MapViewport | undefined, genus: Genus | undefined): MapCells {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const today = useAppSelector(selectToday);
  const status = useAppSelector(selectCellsStatus);
  const snapshots = useAppSelector(selectSnapshots);
  const acceptedReports = useAppSelector(selectAcceptedReports);

  const query = viewport && { ...getViewportQuery(viewport.bounds), genus };
  const queryKey = query && formatCellsQuery(query);

  function reload(): void {
    if (query && isFocused) void dispatch(loadCells(query));
  }
  const handleChange = useEffectEvent(reload);
  useEffect(() => handleChange(), [queryKey, isFocused, isOnline, acceptedReports]);
  useOnResume(reload);

  const snapshot = query && findSnapshot(snapshots ?? [], query, viewport.centre, today);
  const cells = useMemo(() => {
    const ownReports = acceptedReports.map(({ report }) => report);
    return snapshot ? getMapCells(snapshot, ownReports) : [];
  }, [snapshot, acceptedReports]);

  return { cells, fetchedAt: snapshot?.fetchedAt, status, reload };
}
