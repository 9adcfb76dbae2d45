import { useEffect, useState } from 'react';
import { loadCredits, type Credits } from '../../data/settings/credits';

export function useCredits(): Credits | 'loading' | 'failed' {
  const [credits, setCredits] = useState<Credits | 'loading' | 'failed'>('loading');
  useEffect(() => {
    loadCredits().then(setCredits, () => setCredits('failed'));
  }, []);
  return credits;
}
