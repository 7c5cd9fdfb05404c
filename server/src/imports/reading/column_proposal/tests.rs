use itertools::Itertools;
use serde_json::{Value, json};

use crate::imports::models::ImportKind;
use crate::imports::reading::sheet::Sheet;

fn describe_columns(text: &str, kind: ImportKind, answers: Value) -> String {
    let sheet = Sheet::from_text(text, kind, &serde_json::from_value(answers).unwrap());
    let columns = sheet.columns.iter().sorted_by_key(|&(_, index)| index);
    columns
        .map(|(field, index)| format!("{index}:{field:?}"))
        .join(" ")
}

#[test]
fn proposes_the_columns_of_entries() {
    for (text, expected) in [
        (
            "Day,In,Out,Kind,Details\n3/11/26,5,,Fees,Piano",
            "0:Date 1:Income 2:Expense 3:Category 4:Description",
        ),
        (
            "Balance,AMOUNT (USD),PaymentMethod,Paid on\n9,5,Cash,3/11/26",
            "1:Amount 2:PaymentMethod 3:Date",
        ),
        (
            "Date,Debit amount,Credit amount\n3/11/26,5,\n4/11/26,,6",
            "0:Date 1:Expense 2:Income",
        ),
        (
            "Date,Kind,Signed amount,Amount,Receipts\n3/11/26,Expense,-5,5,0",
            "0:Date 1:Type 3:Amount",
        ),
        (
            "Date,Description,Amount,Added by\n3/11/26,,5,Ana",
            "0:Date 2:Amount",
        ),
        ("Date,Paid\n3/11/26,5", "0:Date 1:Amount"),
        ("Date,Expenses\n3/11/26,5", "0:Date 1:Expense"),
        ("Date,Net amount,Gross amount\n3/11/26,5,6", "0:Date"),
        (
            "3.11.26;Miete;1.200,00;S",
            "0:Date 1:Description 2:Amount 3:Type",
        ),
        ("3/11/26,5,900", "0:Date"),
        (
            "Date,Cash in,Cash out,Bank in,Bank out\n3/11/26,,5,5,",
            "0:Date",
        ),
        ("Date,Amount,Date,Amount\n3/11/26,5,4/11/26,6", ""),
        ("Date,Income,Date,Expense\n3/11/26,5,4/11/26,6", ""),
        ("Date,Income,Other income,Expense\n3/11/26,5,6,", "0:Date"),
        ("Date,Amount,Paid\n3/11/26,6,5", "0:Date"),
        ("Date,Type,Net,Gross\n3/11/26,Expense,5,6", "0:Date 1:Type"),
        ("Date,Amount,Change\n3/11/26,15,5", "0:Date 1:Amount"),
    ] {
        assert_eq!(
            describe_columns(text, ImportKind::Transactions, json!({})),
            expected,
            "{text}"
        );
    }
}

#[test]
fn proposes_the_columns_of_a_roster() {
    for (text, expected) in [
        ("Name,Surname,PIN\nMia,Chen,1234", "0:FirstName 1:LastName"),
        (
            "Parent name,Student,Instrument,Fee,Owes\nLi,Mia,Piano,5,6",
            "1:Name 2:Subject 3:Fee 4:AmountOwed",
        ),
        ("Name,Registration fee\nMia,5", "0:Name"),
        ("Mia Chen,555 0100", "0:Name"),
    ] {
        assert_eq!(
            describe_columns(text, ImportKind::Students, json!({})),
            expected,
            "{text}"
        );
    }
}

#[test]
fn a_chosen_amount_column_replaces_income_and_expense() {
    let answers = json!({"columns": {"amount": 3}});
    let columns = describe_columns(
        "Date,In,Out,Net\n3/11/26,5,1,4",
        ImportKind::Transactions,
        answers,
    );
    assert_eq!(columns, "0:Date 3:Amount");
}
