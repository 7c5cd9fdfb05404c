-- Whether the exponent changed after clients could have cached it.
ALTER TABLE currencies ADD COLUMN is_rescaled boolean NOT NULL DEFAULT false;

-- These currencies lose their decimal places, unless the school has transactions in them.
-- One statement updates both tables, because a foreign key links their exponents.
WITH rescaled AS (
    UPDATE currencies
    SET exponent = 0, is_rescaled = true
    WHERE exponent <> 0
        AND code IN (
            'AFN', 'ALL', 'AOA', 'ARS', 'CDF', 'COP', 'CRC', 'HUF', 'IDR', 'IQD', 'IRR', 'KHR',
            'KPW', 'LAK', 'LBP', 'MGA', 'MMK', 'MNT', 'MWK', 'NGN', 'PKR', 'SDG', 'SOS', 'SSP',
            'SYP', 'TZS', 'UZS', 'YER'
        )
        AND NOT EXISTS (SELECT FROM transactions WHERE currency = code)
    RETURNING code
)
UPDATE settings SET currency_exponent = 0 WHERE currency IN (SELECT code FROM rescaled);
