import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import type { RecordValues } from '@shiftlark/domain/schemas/publish';
import { type PublishedWorkSite, workSiteSchema } from '@shiftlark/domain/schemas/workSite';
import { round } from 'es-toolkit/math/round';

import type { Columns, ReadContext, RowValues } from '../../table/columns';
import type { Table } from '../../table/Table';
import { CellError } from '../../values/CellError';
import { parseYesOrNo } from '../../values/choices';
import { parseDecimal } from '../../values/decimals';
import { defineFileKind, type FileContext, type PublishResult } from '../FileKind';
import { publishRecords, type SourceRecord } from '../publishing';

const COMPASS_NOTATION_PATTERN = /°|^[NSEW]\s*\d|\d\s*[NSEW]$/i;

function parseNumber(text: string, context: ReadContext): number {
  return Number(parseDecimal(text, context));
}

/** The generic number error would invite deleting the S of 33.8587° S, which flips the sign. */
function parseCoordinate(text: string, context: ReadContext): number {
  if (!COMPASS_NOTATION_PATTERN.test(text)) return parseNumber(text, context);
  throw new CellError('must be only a number, with a minus sign for south or west, like -33.8587');
}

const { shape } = workSiteSchema;

const COLUMNS = {
  location: {
    header: 'Location',
    synonyms: ['Site', 'Site name', 'Venue', 'Name'],
    schema: shape.location,
  },
  lat: {
    header: 'Latitude',
    synonyms: ['Lat'],
    isDecimal: true,
    parse: parseCoordinate,
    schema: shape.lat,
  },
  lng: {
    header: 'Longitude',
    synonyms: ['Lng', 'Lon', 'Long'],
    isDecimal: true,
    parse: parseCoordinate,
    schema: shape.lng,
  },
  radiusM: {
    header: 'Radius metres',
    synonyms: ['Radius meters', 'Radius (m)'],
    isDecimal: true,
    parse: parseNumber,
    schema: shape.radiusM,
  },
  removed: { header: 'Removed', isOptional: true, emptyValue: false, parse: parseYesOrNo },
} as const satisfies Columns;

type SitesTable = Table<RowValues<typeof COLUMNS>>;

/** A spreadsheet's number format saves two decimals, which moves a site by hundreds of metres. */
function checkPrecision(table: SitesTable): void {
  for (const row of table.selectRows('lat', 'lng')) {
    const { lat, lng, removed } = row.values;
    if (!removed && lat === round(lat, 2) && lng === round(lng, 2))
      table.addError(
        row,
        'lat',
        'is not exact enough. Give it and the Longitude four or more decimal places',
      );
  }
}

function describeSite({ location, lat, lng, radiusM }: RecordValues): Record<string, string> {
  return {
    location: String(location),
    position: `at ${String(lat)}, ${String(lng)}`,
    radius: `radius ${String(radiusM)} m`,
  };
}

function publishSites(table: SitesTable, context: FileContext): Promise<PublishResult> {
  table.checkUnique('location');
  checkPrecision(table);
  const records = table
    .requireValidRows()
    .map((row): SourceRecord<PublishedWorkSite> => ({ row, fields: row.values }));
  return publishRecords(
    {
      records,
      recordNoun: 'work site',
      path: '/connector/work-sites',
      listName: 'workSites',
      describeValues: describeSite,
    },
    context,
  );
}

export const sitesFile = defineFileKind({
  prefix: 'sites',
  columns: COLUMNS,
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
  listRecordKeys: (table) =>
    table.listDistinctValues('location').map((location) => location.toLowerCase()),
  publishTable: publishSites,
});
