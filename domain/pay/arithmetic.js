/** Pay for `minutes` at an hourly wage, to the nearest won. */
export const wageFor = (minutes, hourlyWage) => Math.round((minutes * hourlyWage) / 60);

export const cutTo = (unit, amount) => Math.floor(amount / unit) * unit;

/**
 * Works out a premium or tax as `percent` of `amount`, rounded down to 10 won. The percentage is
 * turned into whole millionths first, since 3,000,000 × 0.009 is 26,999.999… in floating point.
 */
export const levy = (amount, percent) =>
	Math.floor((amount * Math.round(percent * 10_000)) / 10_000_000) * 10;

export const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** This is a plain loop because Object.fromEntries took much of an estimate's time. */
export function mapValues(object, change) {
	const changed = {};
	for (const key in object) changed[key] = change(object[key], key);
	return changed;
}

/** An average month has 365 ÷ 7 ÷ 12 weeks. */
export const weeksToMonth = (weekly) => (weekly * 365) / 84;
