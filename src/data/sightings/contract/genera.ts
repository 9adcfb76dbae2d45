export const GENERA = [
  'Ixodes',
  'Dermacentor',
  'Amblyomma',
  'Rhipicephalus',
  'Haemaphysalis',
  'Hyalomma',
] as const;

export type Genus = (typeof GENERA)[number];
