import {
  findOperator,
  getConditionProblem,
  isTimeZone,
  limits,
  listOperators,
  sortDirections,
} from '@fieldstone/domain';
import { z } from 'zod';
import { createParameterError, requireField, resolveChoices } from './names.js';

const filterSchema = z
  .array(z.strictObject({ field: z.string(), operator: z.string(), value: z.unknown().optional() }))
  .max(limits.conditionCount);
const sortSchema = z
  .array(
    z.strictObject({ field: z.string(), direction: z.enum(sortDirections).default('ascending') }),
  )
  .max(limits.sortCount);

function parseJson(text, parameterName) {
  try {
    return JSON.parse(text);
  } catch {
    throw createParameterError(parameterName, 'Use a JSON array');
  }
}

function parseParameter(text, { schema, parameterName }) {
  const { data, error } = schema.safeParse(parseJson(text, parameterName));
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const location = path.map((part) => (typeof part === 'number' ? `[${part}]` : `.${part}`));
  throw createParameterError(parameterName + location.join(''), message);
}

function resolveOperand({ field, operand, value, parameterName }) {
  if (operand === 'none' && value !== undefined) {
    throw createParameterError(parameterName, 'This operator takes no value');
  }
  if (operand !== 'choices') return value;
  const { data, failure } = resolveChoices(field, [value].flat());
  if (failure) throw createParameterError(parameterName, failure.reason);
  return data;
}

function parseCondition(fields, { field: reference, operator, value }, parameterName) {
  const field = requireField(fields, { reference, parameterName });
  const operand = findOperator(field, operator)?.operand;
  if (!operand) {
    const names = listOperators(field).map(({ name }) => name);
    throw createParameterError(parameterName, `operator must be one of ${names.join(', ')}`);
  }
  const condition = {
    fieldId: field.id,
    operator,
    value: resolveOperand({ field, operand, value, parameterName }),
  };
  const problem = getConditionProblem(condition, fields);
  if (problem) throw createParameterError(parameterName, problem);
  return condition;
}

function parseConditions(fields, filter) {
  const inputs = parseParameter(filter, { schema: filterSchema, parameterName: 'filter' });
  return inputs.map((input, index) => parseCondition(fields, input, `filter[${index}]`));
}

function parseSorts(fields, sort) {
  const inputs = parseParameter(sort, { schema: sortSchema, parameterName: 'sort' });
  return inputs.map(({ field: reference, direction }, index) => ({
    field: requireField(fields, { reference, parameterName: `sort[${index}]` }),
    direction,
  }));
}

/** Returns `{conditions, sorts, timeZone}` for the request's query, or throws invalid_request. */
export function parseRowQuery(fields, { filter, sort, timeZone }) {
  if (!isTimeZone(timeZone)) {
    throw createParameterError('timeZone', 'Use an IANA name, such as Europe/Berlin');
  }
  return { conditions: parseConditions(fields, filter), sorts: parseSorts(fields, sort), timeZone };
}
