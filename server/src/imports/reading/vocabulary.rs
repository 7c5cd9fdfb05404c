//! The column names and codes that are recognized. An earlier name is preferred to a later one.

use iso_currency::Currency;
use itertools::Itertools;

use super::words::{Terms, fold_words};
use crate::imports::models::{ImportField, ImportKind};
use crate::ledger::transactions::models::TransactionType;

/// Single letters are absent: D is a debit at one bank and a deposit at another.
const INCOME_CODES: Terms = Terms(
    "income|incomes|in|money in|credit|cr|revenue|received|inflow|einnahme|einnahmen|ingreso|\
    ingresos|recette|recettes|receita|entrata|收入",
);
const EXPENSE_CODES: Terms = Terms(
    "expense|expenses|out|money out|debit|dr|expenditure|spent|spending|cost|costs|outflow|\
    ausgabe|ausgaben|gasto|gastos|depense|depenses|despesa|uscita|支出",
);
/// Besides the direction codes, the terms that occur in the headings of a list of expenses.
pub const EXPENSE_HEADINGS: Terms =
    Terms("purchases|bills|outgoings|supplier|vendor|merchant|paid to");
const APPROVED_STATUSES: Terms = Terms(
    "approved|paid|received|completed|complete|cleared|posted|booked|reconciled|settled|done|ok|\
    confirmed|success|successful|succeeded|yes|y|true",
);
const CHECK_MARKS: [char; 4] = ['✓', '✔', '✅', '☑'];
/// Words in the name of a numeric column that does not hold an entry's amount.
pub const NON_AMOUNT_WORDS: Terms = Terms(
    "balance|saldo|solde|kontostand|running|number|no|nr|id|ref|reference|account|phone|year|\
    quantity|qty|hours|vat|tax|original|due|owed",
);

pub fn get_column_names(field: ImportField) -> Terms {
    Terms(match field {
        ImportField::Date => {
            "date|transaction date|payment date|date paid|booking date|day|datum|buchungstag|\
            fecha|data|日期|日付"
        }
        ImportField::Amount => {
            "amount|signed amount|total|sum|value|betrag|umsatz|importe|monto|montant|importo|\
            valor|bedrag|belopp|kwota|castka|osszeg|金额|金額"
        }
        ImportField::Income => {
            "income|in|money in|paid in|amount in|cash in|credit|credits|received|receipts|\
            deposit|deposits|revenue|inflow|einnahme|einnahmen|haben|ingreso|ingresos|recette|\
            recettes|receita|entrate|收入"
        }
        ImportField::Expense => {
            "expense|expenses|out|money out|paid out|amount out|cash out|debit|debits|spent|\
            payment|payments|paid|withdrawal|withdrawals|expenditure|cost|costs|outflow|ausgabe|\
            ausgaben|soll|gasto|gastos|depense|depenses|despesa|uscite|支出"
        }
        ImportField::Type => {
            "type|direction|in out|income expense|entry type|transaction type|debit credit|\
            credit debit|dr cr|cr dr|d c|d k|s h|soll haben|af bij|typ|tipo|交易类型"
        }
        ImportField::Category => {
            "category|categories|kind|kategorie|categoria|categorie|kategoria|分类"
        }
        ImportField::PaymentMethod => {
            "payment method|method|payment type|payment mode|mode of payment|method of payment|\
            paid with|paid via|payment|mode|zahlungsart|forma de pago|metodo de pago|mode de paiement"
        }
        ImportField::Description => {
            "description|details|particulars|narrative|narration|memo|item|purpose|text|notes|\
            note|comment|comments|remarks|beschreibung|verwendungszweck|buchungstext|descripcion|\
            concepto|libelle|descrizione|descricao|omschrijving|tytułem|zprava|kozlemeny|备注"
        }
        ImportField::Payee => {
            "payee|payer|paid to|received from|beneficiary|counterparty|supplier|vendor|name"
        }
        ImportField::Student => "student|students|student name|pupil|schuler|alumno|eleve",
        ImportField::Currency => "currency|ccy|wahrung|moneda|devise|waluta",
        // "Change" is Deleted or Corrected in the workbook export's sheet of deletions.
        ImportField::Status => "status|payment status|transaction status|state|paid|change",
        ImportField::Name => {
            "student name|student s name|name of student|student|students|pupil|pupil name|\
            full name|child|child s name|name|schuler|alumno|eleve|nombre|nom|nome|姓名"
        }
        ImportField::FirstName => {
            "student first name|first name|given name|forename|first|vorname|prenom"
        }
        ImportField::LastName => {
            "student last name|last name|surname|family name|last|nachname|apellido|apellidos|cognome"
        }
        ImportField::Subject => "subject|instrument|course|class|lesson|fach|instrumento",
        ImportField::Teacher => "teacher|teacher name|tutor|instructor|lehrer|profesor|professeur",
        ImportField::Fee => {
            "monthly fee|fee per month|fee monthly|fee|fees|monthly tuition|tuition|monthly|\
            beitrag|cuota|tarif"
        }
        ImportField::AmountOwed => {
            "amount owed|owed|owes|owing|amount owing|amount due|balance due|outstanding|arrears|\
            debt|balance"
        }
        ImportField::Note => "note|notes|comment|comments|remarks|notiz|notas",
    })
}

/// Folds a column's name and removes its currency, as in "Amount (EUR)".
pub fn fold_column_name(name: &str) -> String {
    let is_currency = |word: &str| Currency::from_code(&word.to_uppercase()).is_some();
    fold_words(name)
        .split(' ')
        .filter(|word| !is_currency(word))
        .join(" ")
}

/// Returns the preference of `folded_name` as a name of `field`, from 0. Spaces are ignored.
pub fn rank_column_name(field: ImportField, folded_name: &str) -> Option<usize> {
    let is_letter = |byte: &u8| *byte != b' ';
    let mut names = get_column_names(field).0.split('|');
    names.position(|name| {
        name.bytes()
            .filter(is_letter)
            .eq(folded_name.bytes().filter(is_letter))
    })
}

pub fn find_field_of_kind(name: &str, kind: ImportKind) -> Option<ImportField> {
    let name = fold_column_name(name);
    let mut fields = kind.list_fields().iter().copied();
    fields.find(|&field| rank_column_name(field, &name).is_some())
}

pub fn find_named_field(name: &str) -> Option<ImportField> {
    find_field_of_kind(name, ImportKind::Transactions)
        .or_else(|| find_field_of_kind(name, ImportKind::Students))
}

/// An empty cell is approved, except in a column that marks the paid rows.
pub fn is_approved_status(text: &str, column_name: &str) -> bool {
    if text.is_empty() {
        return fold_words(column_name) != "paid";
    }
    text.starts_with(CHECK_MARKS) || APPROVED_STATUSES.contains(&fold_words(text))
}

pub fn parse_direction_code(text: &str) -> Option<TransactionType> {
    let code = fold_words(text);
    if INCOME_CODES.contains(&code) {
        Some(TransactionType::Income)
    } else {
        EXPENSE_CODES
            .contains(&code)
            .then_some(TransactionType::Expense)
    }
}

/// Lists the types that the words of `heading` name.
pub fn list_named_types(heading: &str) -> Vec<TransactionType> {
    // "in" is also a preposition, as in "Expenses in 2026".
    fold_words(heading)
        .split(' ')
        .filter(|&word| word != "in")
        .filter_map(parse_direction_code)
        .collect()
}
