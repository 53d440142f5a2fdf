import type { RosterLocation } from '@shiftlark/domain/schemas/shift';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatDateRange, formatList, truncateList } from '../../../formatting';
import { formatChangeParts } from '../../fileChanges';
import type { FileContext } from '../../FileKind';
import { PASTED_FILE_NAME } from '../../FileSource';
import {
  type Cancellation,
  confirmCancellation,
  isMassCancellation,
  MASS_CANCEL_TOPIC,
} from '../../massCancel';
import { previewRecords, type Publication, type PublicationOutcome } from '../../publishing';
import type { Roster } from './rosterRecords';

const MAX_NAMED_LOCATION_COUNT = 5;

type ReplaceRange = Roster['range'] & Pick<Roster, 'locations'>;

function getLocationKey(item: string | RosterLocation): string {
  return (typeof item === 'string' ? item : item.location).toLowerCase();
}

function getFormerLocationKey({ before }: PublicationOutcome['changes'][number]): string {
  return getLocationKey(String(before?.location));
}

function formatLocations(locations: RosterLocation[]): string {
  const names = locations.map(({ location }) => location || 'the blank location');
  return formatList(truncateList(names, MAX_NAMED_LOCATION_COUNT), 'unit');
}

/**
 * Asks whether the file also replaces `absentLocations`. The answer applies to later files with the
 * same letters in `fileName`, and never to a later paste.
 */
async function askIsWholeRoster(
  publication: Publication,
  replaceRange: ReplaceRange,
  absentLocations: RosterLocation[],
  context: FileContext,
): Promise<boolean> {
  const { fileName, questionnaire } = context;
  const key = { topic: 'whole-roster', subject: fileName.toLowerCase().replace(/\P{L}/gu, '') };
  const isSingleUse = fileName === PASTED_FILE_NAME;
  const rememberedAnswer = questionnaire.findAnswer(key);
  if (rememberedAnswer && !isSingleUse) return rememberedAnswer === 'yes';

  const absentKeys = new Set(absentLocations.map(getLocationKey));
  const { changes } = await previewRecords(
    { ...publication, otherFields: { replaceRange } },
    context,
  );
  const answer = questionnaire.requireAnswer({
    ...key,
    text: `The file has no shifts at ${formatLocations(absentLocations)}, but Shiftlark has some from ${formatDateRange(replaceRange)}. Is ${isSingleUse ? 'this' : 'a file with this name'} the whole business's roster?`,
    records: changes
      .filter((change) => absentKeys.has(getFormerLocationKey(change)))
      .map(formatChangeParts),
    choices: [
      { value: 'yes', label: 'Yes, move or cancel these shifts', isSingleUse },
      { value: 'no', label: 'No, it is only for the locations in it', isSingleUse },
    ],
  });
  return answer === 'yes';
}

/** Lists the locations whose omitted shifts stay. Each is judged alone, and the rest together. */
function listKeptLocations(
  { locations, ...range }: ReplaceRange,
  preview: PublicationOutcome,
  context: FileContext,
): RosterLocation[] {
  const locationKeys = uniq(locations.map(getLocationKey)).sort();
  const cancellationsByLocation = new Map(
    Object.entries(groupBy(preview.changes, getFormerLocationKey)),
  );
  const buildCancellation = (group: RosterLocation[]): Cancellation => ({
    recordNoun: 'shift',
    range,
    cancelledRecords: group.flatMap(
      (item) => cancellationsByLocation.get(getLocationKey(item)) ?? [],
    ),
    storedCount: sumBy(group, (item) => item.shiftCount),
  });

  const keptLocations: RosterLocation[] = [];
  const routineLocations: RosterLocation[] = [];
  for (const item of preview.storedLocations) {
    if (!locationKeys.includes(getLocationKey(item))) continue;
    // A location that another file publishes is asked about however small it is, and "no" applies
    // to every later file with these locations.
    const hasOwnFile = locationKeys.length > 1 && !item.wasPublishedTogether;
    const subject = hasOwnFile ? [getLocationKey(item), locationKeys] : undefined;
    const cancellation = {
      ...buildCancellation([item]),
      location: item.location,
      subject,
      maxRoutineCount: hasOwnFile ? 0 : undefined,
    };
    const wasDeclined =
      subject && context.questionnaire.findAnswer({ topic: MASS_CANCEL_TOPIC, subject }) === 'no';
    if (wasDeclined || !confirmCancellation(cancellation, context)) keptLocations.push(item);
    else if (!isMassCancellation(cancellation)) routineLocations.push(item);
  }
  const isRestConfirmed = confirmCancellation(buildCancellation(routineLocations), context);
  return isRestConfirmed ? keptLocations : [...keptLocations, ...routineLocations];
}

/** A dry run that has no rows and replaces no location only counts the stored shifts. */
async function hasStoredShifts(
  publication: Publication,
  range: Roster['range'],
  context: FileContext,
): Promise<boolean> {
  const replaceRange = { ...range, locations: [] };
  const { storedLocations } = await previewRecords(
    { ...publication, records: [], otherFields: { replaceRange } },
    context,
  );
  return storedLocations.length > 0;
}

/** Returns the locations at which the file cancels the shifts that it omits. */
export async function selectReplacedLocations(
  publication: Publication,
  { range, locations }: Roster,
  context: FileContext,
): Promise<string[]> {
  if (!(await hasStoredShifts(publication, range, context))) return locations;

  const previewCancellations = (replaceRange: ReplaceRange): Promise<PublicationOutcome> =>
    previewRecords({ ...publication, otherFields: { replaceRange } }, context, 'cancelled');

  let replaceRange = { ...range, locations };
  let preview = await previewCancellations(replaceRange);
  const absentLocations = differenceBy(preview.storedLocations, locations, getLocationKey).filter(
    (item) => item.wasPublishedTogether,
  );
  const wholeRange = {
    ...range,
    locations: [...locations, ...absentLocations.map((item) => item.location)],
  };
  if (
    absentLocations.length > 0 &&
    (await askIsWholeRoster(publication, wholeRange, absentLocations, context))
  ) {
    replaceRange = wholeRange;
    preview = await previewCancellations(wholeRange);
  }

  const keptLocations = listKeptLocations(replaceRange, preview, context);
  if (keptLocations.length > 0) {
    const message = `The other shifts at ${formatLocations(keptLocations)} stay, as you answered`;
    context.diagnostics.notes.push({ message });
  }
  return differenceBy(replaceRange.locations, keptLocations, getLocationKey);
}
