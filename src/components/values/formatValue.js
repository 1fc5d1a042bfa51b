import { findChoice, isEmptyValue } from '@fieldstone/domain';
import { useCallback } from 'react';

import { useAdapters } from '../../adapters/AdapterContext.js';
import { formatCount } from '../format/formatCount.js';

const dayOptions = { day: 'numeric', month: 'short', year: 'numeric' };
const intlFormatters = new Map();

// Constructing an Intl formatter costs far more than using one, and a grid formats every cell.
function getIntlFormatter(formatterName, languageTag, options) {
  const key = JSON.stringify([formatterName, languageTag, options]);
  if (!intlFormatters.has(key)) {
    intlFormatters.set(key, new Intl[formatterName](languageTag, options));
  }
  return intlFormatters.get(key);
}

function formatNumber({ options: { decimals, unit } }, data, { languageTag }) {
  // 15 significant digits hide the rounding error of a sum such as 0.1 + 0.2.
  // A safe integer has no such error, and can have 16.
  const digitOptions = Number.isInteger(decimals)
    ? { minimumFractionDigits: decimals, maximumFractionDigits: decimals }
    : { maximumSignificantDigits: Number.isSafeInteger(data) ? 16 : 15 };
  const text = getIntlFormatter('NumberFormat', languageTag, digitOptions).format(data);
  return unit ? `${text} ${unit}` : text;
}

function formatDate({ options }, data, { languageTag, timeZone, uses24HourClock }) {
  // A day without a time parses as UTC midnight, so only UTC prints the same day on every device.
  const dateOptions = options.includeTime
    ? {
        ...dayOptions,
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
        timeZone,
      }
    : { ...dayOptions, timeZone: 'UTC' };
  return getIntlFormatter('DateTimeFormat', languageTag, dateOptions).format(new Date(data));
}

/** Returns the choices that `data`, one choice id or a list of them, selects in a list field. */
export function getSelectedChoices(field, data) {
  return [data].flat().flatMap((choiceId) => findChoice(field, choiceId) ?? []);
}

const formattersByFieldType = {
  text: (field, data) => data,
  number: formatNumber,
  date: formatDate,
  list: (field, data) =>
    getSelectedChoices(field, data)
      .map((choice) => choice.label)
      .join(', '),
  checkbox: () => 'Yes',
  file: (field, data) => formatCount(data.length, 'file'),
};

/**
 * Returns `data` as text for display, or '' for an empty value.
 *
 * @param {{ languageTag: string, timeZone: string, uses24HourClock: boolean }} localeSettings
 */
export function formatValue(field, data, localeSettings) {
  return isEmptyValue(data) ? '' : formattersByFieldType[field.type](field, data, localeSettings);
}

const settingsLifetime = 1_000;
const cachedSettingsByAdapter = new WeakMap();

// Reading the settings is a synchronous native call, which the cells of one render share.
function getLocaleSettings({ locale, clock }) {
  const now = clock.now();
  const cached = cachedSettingsByAdapter.get(locale);
  if (cached && Math.abs(now - cached.readAt) < settingsLifetime) return cached.settings;
  const settings = locale.getLocale();
  cachedSettingsByAdapter.set(locale, { settings, readAt: now });
  return settings;
}

/** Returns a stable `formatValue(field, data)` for the device's locale. */
export function useValueFormatter() {
  const adapters = useAdapters();
  return useCallback(
    (field, data) => formatValue(field, data, getLocaleSettings(adapters)),
    [adapters],
  );
}
