import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { selectTimeZone, selectToday } from '../data/device/deviceSlice';
import { launchApp, resumeApp } from '../data/device/lifecycle';
import { useOnResume } from './useOnResume';
import { useAppDispatch, useAppSelector } from './useStore';

const MIDNIGHT_MARGIN_MS = 1000;

/** Launches the store, and keeps its date, time zone and locale current. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  useEffect(() => {
    void dispatch(launchApp());
  }, [dispatch]);

  useOnResume(() => dispatch(resumeApp()));

  useEffect(() => {
    const now = clock.getNow();
    const delay = now.endOf('day').diff(now).toMillis() + MIDNIGHT_MARGIN_MS;
    const timer = setTimeout(() => dispatch(resumeApp()), delay);
    return () => clearTimeout(timer);
  }, [clock, dispatch, today, timeZone]);
}
