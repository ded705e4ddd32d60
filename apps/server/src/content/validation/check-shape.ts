import { contentSchema, type Content } from '@campus-helper/core/content/schema';
import { z } from 'zod';
import { formatValue, type Problems } from './problems';

/** Bounds the time and memory that a wholly wrong file can take. */
export const MAX_SHAPE_ERROR_COUNT = 1000;

const TYPE_NAMES: Record<string, string> = {
  array: 'an array',
  boolean: 'true or false',
  int: 'a whole number',
  number: 'a number',
  object: 'an object',
  string: 'a string',
};

type DeepPartial<Value> = Value extends (infer Element)[]
  ? (Element extends object ? DeepPartial<Element> : Element | undefined)[]
  : Value extends object
    ? { [Key in keyof Value]?: DeepPartial<Value[Key]> }
    : Value;

/** The content with every invalid value left undefined, and every row at its original index. */
export type PartialContent = DeepPartial<Content>;

/**
 * Checks `json` against the content schema one value at a time. A single parse would return nothing after an error,
 * and the other checks need the valid remainder to report their problems in the same run.
 */
export function checkShape(json: unknown): Problems & { partialContent: PartialContent } {
  const problems: Problems = { errors: [], warnings: [] };
  const partialContent = checkValue(contentSchema, json, '', problems) as PartialContent;
  if (problems.errors.length < MAX_SHAPE_ERROR_COUNT) return { ...problems, partialContent };

  problems.errors.push(`content.json: validation stopped after ${MAX_SHAPE_ERROR_COUNT} errors`);
  return { ...problems, partialContent: {} };
}

function checkValue(schema: z.core.$ZodType, value: unknown, path: string, problems: Problems): unknown {
  if (problems.errors.length >= MAX_SHAPE_ERROR_COUNT) return undefined;

  if (value != null && (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable)) {
    return checkValue(schema.unwrap(), value, path, problems);
  }
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return Array.from(value, (element, index) => checkValue(schema.element, element, `${path}[${index}]`, problems));
  }
  if (schema instanceof z.ZodObject && isRecord(value)) {
    return checkObject(schema.shape as z.ZodRawShape, value, path, problems);
  }

  const { data, error } = z.safeParse(schema, value, { error: describeIssue });
  if (!error) return data;
  const message = value === undefined ? 'is required' : `${error.issues[0]?.message}; received ${formatValue(value)}`;
  problems.errors.push(`${path || 'content.json'}: ${message}`);
  return schema instanceof z.ZodObject ? {} : undefined;
}

function checkObject(shape: z.ZodRawShape, object: Record<string, unknown>, path: string, problems: Problems) {
  for (const key of Object.keys(object)) {
    const isSchemaReference = path === '' && key === '$schema';
    if (!Object.hasOwn(shape, key) && !isSchemaReference) {
      const message = `${path || 'content.json'}: the key ${formatValue(key)} is ignored`;
      problems.warnings.push({ kind: 'Unknown key', message });
    }
  }
  return Object.fromEntries(
    Object.entries(shape).map(([key, schema]) => [
      key,
      checkValue(schema, object[key], path ? `${path}.${key}` : key, problems),
    ]),
  );
}

/** Words the issues for which the schema has no message of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'too_small':
      return `must be at least ${issue.minimum}`;
    case 'too_big':
      return `must be at most ${issue.maximum}`;
    default:
      return undefined;
  }
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
