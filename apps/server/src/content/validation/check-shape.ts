import { contentSchema, type Content } from '@campus-helper/core/content/schema';
import { z } from 'zod';
import { formatValue, type Problems } from './problems';

/** Bounds the time and memory that a wholly wrong file can take. */
const MAX_ERROR_COUNT = 1000;

const TYPE_NAMES: Record<string, string> = {
  boolean: 'true or false',
  int: 'a whole number',
  number: 'a number',
  string: 'a string',
};

type DeepPartial<Value> = Value extends (infer Element)[]
  ? (Element extends object ? DeepPartial<Element> : Element | undefined)[]
  : Value extends object
    ? { [Key in keyof Value]?: DeepPartial<Value[Key]> }
    : Value;

/** The content with every invalid value left undefined, and every row at its original index. */
export type PartialContent = DeepPartial<Content>;

/** Returns the valid part of `value`, and adds what is wrong with the rest to `problems`. */
type Checker = (value: unknown, path: string, problems: Problems) => unknown;

const checkContent = createChecker(contentSchema);

/**
 * Checks `json` against the content schema one value at a time. A single parse would return nothing after an error,
 * and the other checks need the valid remainder to report their problems in the same run.
 */
export function checkShape(json: unknown): Problems & { partialContent: PartialContent } {
  const problems: Problems = { errors: [], warnings: [] };
  const partialContent = checkContent(json, '', problems) as PartialContent;
  if (problems.errors.length < MAX_ERROR_COUNT) return { ...problems, partialContent };

  problems.errors.push(`content.json: validation stopped after ${MAX_ERROR_COUNT} errors`);
  return { ...problems, partialContent: {} };
}

function createChecker(schema: z.core.$ZodType): Checker {
  if (schema instanceof z.ZodLazy) return createChecker(schema.unwrap());
  if (schema instanceof z.ZodObject) return createObjectChecker(schema.shape);
  if (schema instanceof z.ZodArray) return createArrayChecker(schema.element);
  // Every optional field of the content schema is also nullable.
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    const checkPresent = createChecker(schema.unwrap());
    return (value, path, problems) => (value == null ? value : checkPresent(value, path, problems));
  }
  return createScalarChecker(schema);
}

function createObjectChecker(shape: z.ZodRawShape): Checker {
  const fieldCheckers = Object.entries(shape).map(([key, schema]) => ({ key, checkField: createChecker(schema) }));
  return (value, path, problems) => {
    const validFields: Record<string, unknown> = {};
    if (!isRecord(value)) {
      addError(problems, path, 'must be an object', value);
      return validFields;
    }
    for (const key of Object.keys(value)) {
      const isSchemaReference = path === '' && key === '$schema';
      if (!Object.hasOwn(shape, key) && !isSchemaReference) {
        const message = `${path || 'content.json'}: the key ${formatValue(key)} is ignored`;
        problems.warnings.push({ kind: 'Unknown key', message });
      }
    }
    for (const { key, checkField } of fieldCheckers) {
      validFields[key] = checkField(value[key], path ? `${path}.${key}` : key, problems);
    }
    return validFields;
  };
}

function createArrayChecker(elementSchema: z.core.$ZodType): Checker {
  const checkElement = createChecker(elementSchema);
  return (value, path, problems) => {
    if (!Array.isArray(value)) return addError(problems, path, 'must be an array', value);
    const elements = [];
    for (let index = 0; index < value.length && problems.errors.length < MAX_ERROR_COUNT; index++) {
      elements.push(checkElement(value[index], `${path}[${index}]`, problems));
    }
    return elements;
  };
}

function createScalarChecker(schema: z.core.$ZodType): Checker {
  const compiledSchema = z.compile(schema);
  return (value, path, problems) => {
    const result = z.safeParse(compiledSchema, value);
    if (result.success) return result.data;
    // Passing options makes a parse several times slower, so only a failed value is parsed with them.
    const issue = z.safeParse(schema, value, { error: describeIssue }).error?.issues[0];
    return addError(problems, path, issue?.message ?? 'is invalid', value);
  };
}

function addError(problems: Problems, path: string, requirement: string, value: unknown): void {
  const message = value === undefined ? 'is required' : `${requirement}; received ${formatValue(value)}`;
  problems.errors.push(`${path || 'content.json'}: ${message}`);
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
