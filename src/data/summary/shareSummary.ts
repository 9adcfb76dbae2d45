import type { Bite } from '../bites/bite';
import type { DataServices } from '../services';
import { createBiteSummary, type SummaryOptions } from './biteSummary';
import { formatSummaryText } from './formatSummaryText';
import type { SharedPhoto } from './sharing';

function keepPhotos(bite: Bite, fileNames: string[]): Bite {
  function filterPhoto<Owner extends Pick<Bite, 'photoFileName'>>(owner: Owner): Owner {
    return fileNames.includes(owner.photoFileName ?? '')
      ? owner
      : { ...owner, photoFileName: null };
  }
  return { ...filterPhoto(bite), observations: bite.observations.map(filterPhoto) };
}

/** The text names only the photos that go with it. A photo whose file is missing is left out. */
export async function shareSummary(
  { sharing, photoStorage }: Pick<DataServices, 'sharing' | 'photoStorage'>,
  bite: Bite,
  options: SummaryOptions & { includesPhotos: boolean },
): Promise<void> {
  const fileNames = options.includesPhotos ? await photoStorage.listPhotos() : [];
  const summary = createBiteSummary(keepPhotos(bite, fileNames), options);
  const photos = summary.entries.flatMap(({ date, photo }): SharedPhoto[] => {
    if (!photo) return [];
    const extension = photo.fileName.split('.').at(-1);
    const uri = photoStorage.getPhotoUri(photo.fileName);
    return [{ uri, fileName: `${photo.number}_${date}.${extension}` }];
  });
  const text = formatSummaryText(options.i18n.getFixedT(options.locale, 'care'), summary);
  await sharing.openShareSheet({ subject: summary.title, text, photos });
}
