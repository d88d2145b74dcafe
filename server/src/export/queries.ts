import type { ExportKind } from "./schemas.js";

// Each query's column aliases are the CSV headers. Parameters: $facilityId, $enclosureIds (null
// for all), $from and $to (dates), and $dayStarts, the first instant of each date from $from to
// the day after $to.

const IS_SELECTED_ENCLOSURE =
  "($enclosureIds::uuid[] IS NULL OR enclosure.id = ANY($enclosureIds))";

function filterByPeriod(column: string): string {
  return `entry.facility_id = $facilityId
    AND ${column} >= ($dayStarts::timestamptz[])[1]
    AND ${column} < ($dayStarts::timestamptz[])[$to::date - $from::date + 2]`;
}

function selectDate(column: string): string {
  return `$from::date + width_bucket(${column}, $dayStarts::timestamptz[]) - 1 AS "Date"`;
}

function selectAuditColumns(tableName: string): string {
  return `
    author.display_name AS "Author",
    CASE
      WHEN NOT EXISTS (
        SELECT FROM current_${tableName} current
        WHERE current.id = entry.id AND current.facility_id = entry.facility_id
      ) THEN 'replaced'
      WHEN entry.is_void THEN 'void'
      ELSE 'current'
    END AS "Status",
    entry.correction_reason AS "Correction reason",
    entry.recorded_at AS "Recorded at",
    entry.received_at AS "Received at",
    entry.id AS "Entry ID",
    entry.root_entry_id AS "Corrects entry ID"`;
}

const READINGS_QUERY = `
  SELECT
    ${selectDate("entry.sampled_at")},
    entry.sampled_at AS "Sampled at",
    enclosure.name AS "Enclosure",
    parameter.name AS "Parameter",
    entry.qualifier AS "Qualifier",
    entry.value AS "Value",
    parameter.unit AS "Unit",
    entry.range_min AS "Range min",
    entry.range_max AS "Range max",
    entry.out_of_range AS "Out of range",
    entry.note AS "Note",
    ${selectAuditColumns("water_readings")}
  FROM water_readings entry
  JOIN enclosures enclosure ON enclosure.id = entry.enclosure_id
  JOIN parameters parameter ON parameter.id = entry.parameter_id
  JOIN users author ON author.id = entry.user_id
  WHERE ${filterByPeriod("entry.sampled_at")} AND ${IS_SELECTED_ENCLOSURE}
  ORDER BY entry.sampled_at, entry.sequence`;

// A correction is listed under its original's date, so that a period holds whole chains.
const NOTE_TIME = "coalesce(root.recorded_at, entry.recorded_at)";

const NOTES_QUERY = `
  SELECT
    ${selectDate(NOTE_TIME)},
    enclosure.name AS "Enclosure",
    entry.text AS "Note",
    ${selectAuditColumns("enclosure_notes")},
    entry.reading_id AS "Follows up reading ID"
  FROM enclosure_notes entry
  LEFT JOIN enclosure_notes root
    ON root.id = entry.root_entry_id AND root.facility_id = entry.facility_id
  JOIN enclosures enclosure ON enclosure.id = entry.enclosure_id
  JOIN users author ON author.id = entry.user_id
  WHERE ${filterByPeriod(NOTE_TIME)} AND ${IS_SELECTED_ENCLOSURE}
  ORDER BY ${NOTE_TIME}, entry.sequence`;

// Excel drops the leading zeros of "Identifier", so "Animal" repeats it inside text.
const WELFARE_QUERY = `
  SELECT
    ${selectDate("entry.assessed_at")},
    entry.assessed_at AS "Assessed at",
    enclosure.name AS "Enclosure",
    coalesce(animal.common_name, animal.taxon) || ' ' || animal.identifier AS "Animal",
    animal.identifier AS "Identifier",
    animal.taxon AS "Taxon",
    protocol.name AS "Protocol",
    criterion.label AS "Criterion",
    score.score AS "Score",
    criterion.weight AS "Weight",
    round(
      sum(score.score * criterion.weight::numeric) OVER animal_scores
        / sum(criterion.weight::numeric) OVER animal_scores,
      1
    )::float8 AS "Animal total",
    protocol.scale_min AS "Scale min",
    protocol.scale_max AS "Scale max",
    CASE protocol.score_direction WHEN 'higherIsBetter' THEN protocol.scale_max
      ELSE protocol.scale_min END AS "Best score",
    score.comment AS "Comment",
    ${selectAuditColumns("welfare_assessments")}
  FROM welfare_assessments entry
  JOIN welfare_subjects subject
    ON subject.assessment_id = entry.id AND subject.facility_id = entry.facility_id
  JOIN welfare_scores score
    ON score.assessment_id = entry.id AND score.facility_id = entry.facility_id
    AND score.animal_id = subject.animal_id
  JOIN enclosures enclosure ON enclosure.id = subject.enclosure_id
  JOIN animals animal ON animal.id = subject.animal_id
  JOIN welfare_protocols protocol ON protocol.id = entry.protocol_id
  JOIN welfare_criteria criterion ON criterion.id = score.criterion_id
  JOIN users author ON author.id = entry.user_id
  WHERE ${filterByPeriod("entry.assessed_at")} AND ${IS_SELECTED_ENCLOSURE}
  WINDOW animal_scores AS (PARTITION BY entry.id, animal.id)
  ORDER BY entry.assessed_at, entry.sequence, animal.identifier, criterion.sort_order`;

// An entry that was received before its date began marks nothing as done.
const CHECKLIST_ANSWERS = `
  SELECT date, enclosure_id, item_id, id, user_id, value, sequence, recorded_at, received_at,
    CASE
      WHEN sequence < max(sequence) OVER (PARTITION BY enclosure_id, date, item_id) THEN 'replaced'
      WHEN received_at < ($dayStarts::timestamptz[])[date - $from::date + 1] THEN 'dated ahead'
      WHEN coalesce(value #>> '{}', '') !~ '\\S' THEN 'cleared'
      ELSE 'done'
    END AS status
  FROM checklist_entries
  WHERE facility_id = $facilityId AND date BETWEEN $from AND $to
    AND ($enclosureIds::uuid[] IS NULL OR enclosure_id = ANY($enclosureIds))`;

// The items that a checklist had when an enclosure got it count from that date, or from an earlier
// first answer. An item that changed later counts from the next day, since the round may be over.
const REQUIREMENT_PERIODS = `
  SELECT requirement.*,
    CASE
      WHEN start_date > min(start_date) OVER (PARTITION BY item.template_id, enclosure_id)
        THEN start_date + 1
      ELSE least(start_date, (
        SELECT min(date) FROM checklist_entries entry
        WHERE entry.enclosure_id = requirement.enclosure_id AND entry.date < requirement.start_date
          AND entry.template_id = item.template_id
      ))
    END AS first_date
  FROM checklist_requirements requirement
  JOIN checklist_items item ON item.id = item_id
  WHERE requirement.facility_id = $facilityId
    AND ($enclosureIds::uuid[] IS NULL OR enclosure_id = ANY($enclosureIds))`;

const UNANSWERED_ITEMS = `
  SELECT $from::date + day_index AS date, enclosure_id, item_id
  FROM period, generate_series(
    greatest(first_date, $from) - $from::date,
    least(end_date - 1, $to, $today) - $from::date
  ) day_index
  WHERE weekdays IS NULL OR extract(isodow FROM $from::date + day_index) = ANY(weekdays)
  EXCEPT
  SELECT date, enclosure_id, item_id FROM answer WHERE status = 'done'`;

const CHECKLISTS_QUERY = `
  WITH answer AS (${CHECKLIST_ANSWERS}),
    period AS MATERIALIZED (${REQUIREMENT_PERIODS}),
    entry AS (
      SELECT * FROM answer
      UNION ALL
      SELECT date, enclosure_id, item_id, NULL, NULL, NULL, NULL, NULL, NULL,
        CASE WHEN date < $today THEN 'missed' ELSE 'open' END
      FROM (${UNANSWERED_ITEMS}) unanswered
    )
  SELECT
    entry.date AS "Date",
    enclosure.name AS "Enclosure",
    template.name AS "Checklist",
    item.label AS "Item",
    entry.status AS "Status",
    entry.value AS "Value",
    item.unit AS "Unit",
    author.display_name AS "Author",
    item.expected_value AS "Current expected value",
    item.min AS "Current min",
    item.max AS "Current max",
    entry.recorded_at AS "Recorded at",
    entry.received_at AS "Received at",
    entry.id AS "Entry ID"
  FROM entry
  JOIN enclosures enclosure ON enclosure.id = entry.enclosure_id
  JOIN checklist_items item ON item.id = entry.item_id
  JOIN checklist_templates template ON template.id = item.template_id
  LEFT JOIN users author ON author.id = entry.user_id
  ORDER BY entry.date, enclosure.sort_order, enclosure.id, template.sort_order, item.sort_order,
    entry.sequence`;

export const QUERY_BY_EXPORT_KIND: Record<ExportKind, string> = {
  readings: READINGS_QUERY,
  checklists: CHECKLISTS_QUERY,
  welfare: WELFARE_QUERY,
  notes: NOTES_QUERY,
};
