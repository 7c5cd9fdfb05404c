use serde_json::json;
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::{assert_fields, collect_field};

const FEES_FILE: &str = "Date,Income,Category,Method\n2026-11-03,5,Fees,Cheque\n2026-11-04,6,FÉES,cheque\n2026-11-05,7,Fees,Cheque";

#[sqlx::test]
async fn matches_names_ignoring_case_and_accents(pool: PgPool) {
    let school = create_school(pool).await;

    import_entries(
        &school,
        "Date,Expense,Category,Method\n2026-11-03,5,RÉNT,bank  transfer",
    )
    .await;

    let expected = json!({"category_id": school.get_category_id("Rent"), "payment_method_id": school.get_payment_method_id("Bank transfer")});
    assert_fields(&list_approved(&school).await[0], expected);
}

#[sqlx::test]
async fn creates_one_name_for_all_of_its_spellings(pool: PgPool) {
    let school = create_school(pool).await;

    import_entries(&school, FEES_FILE).await;

    for (path, name, field) in [
        ("/categories", "Fees", "category_id"),
        ("/payment-methods", "Cheque", "payment_method_id"),
    ] {
        let records = school.admin.get(path).await.json();
        let record = records
            .as_array()
            .unwrap()
            .iter()
            .find(|record| record["name"] == name)
            .unwrap();
        assert_eq!(
            collect_field(&list_approved(&school).await, field),
            vec![record["id"].clone(); 3]
        );
    }
}

#[sqlx::test]
async fn maps_a_category_to_an_existing_one(pool: PgPool) {
    let school = create_school(pool).await;
    let target_id = school.get_category_id("Student Fee");
    let choice = json!({"name": "Fees", "type": "income", "action": "map", "target_id": target_id});
    let preview = upload_entries(&school, FEES_FILE).await;

    let preview = send_answers(&school, &preview, json!({"categories": [choice]})).await;
    post_commit(&school, &preview).await.assert_success();

    assert_eq!(
        collect_field(&list_approved(&school).await, "category_id"),
        [target_id; 3]
    );
}

#[sqlx::test]
async fn rejects_a_target_of_the_other_type(pool: PgPool) {
    let school = create_school(pool).await;
    let choice = json!({"name": "Fees", "type": "income", "action": "map", "target_id": school.get_category_id("Rent")});
    let preview = upload_entries(&school, FEES_FILE).await;

    let response = school
        .admin
        .patch(
            &get_import_path(&preview, ""),
            json!({"categories": [choice]}),
        )
        .await;

    response.assert_invalid_field("invalid_value", "target_id");
}

#[sqlx::test]
async fn skipping_a_category_also_skips_its_negative_rows(pool: PgPool) {
    let school = create_school(pool).await;
    let choice = json!({"name": "Transfer", "type": "income", "action": "skip"});
    let preview = upload_entries(
        &school,
        "Date,Income,Category\n2026-11-03,5,Transfer\n2026-11-03,-5,Transfer",
    )
    .await;

    let preview = send_answers(&school, &preview, json!({"categories": [choice]})).await;

    assert_eq!(
        list_skipped_rows(&preview),
        [(2, "mapped_to_skip"), (3, "mapped_to_skip")]
    );
}

#[sqlx::test]
async fn a_row_without_names_gets_other_and_the_chosen_method(pool: PgPool) {
    let school = create_school(pool).await;
    let card_id = school.get_payment_method_id("Card");
    let preview = upload_entries(&school, "Date,Amount\n2026-11-03,-5").await;
    assert_eq!(list_question_codes(&preview), ["default_payment_method_id"]);

    let preview = send_answers(
        &school,
        &preview,
        json!({"default_payment_method_id": card_id}),
    )
    .await;
    post_commit(&school, &preview).await.assert_success();

    let expected =
        json!({"category_id": school.get_category_id("Other"), "payment_method_id": card_id});
    assert_fields(&list_approved(&school).await[0], expected);
}

#[sqlx::test]
async fn asks_for_another_column_instead_of_creating_over_500_names(pool: PgPool) {
    let school = create_school(pool).await;
    let rows: Vec<String> = (0..=500)
        .map(|index| format!("2026-11-03,5,Invoice {index}"))
        .collect();

    let preview = upload_entries(
        &school,
        format!("Date,Income,Category\n{}", rows.join("\n")),
    )
    .await;

    assert_eq!(list_question_codes(&preview), ["too_many_names"]);
}

#[sqlx::test]
async fn a_student_joins_the_description_and_gets_no_credit(pool: PgPool) {
    let school = create_school(pool).await;
    let roster = upload_roster(&school, "Name\nMia Chen").await;
    post_commit(&school, &roster).await.assert_success();

    import_entries(
        &school,
        "Date,Student,Details,Income,Method\n2026-11-03,Mia Chen,Piano,5,Cash",
    )
    .await;

    assert_eq!(
        list_approved(&school).await[0]["description"],
        "Piano, Mia Chen"
    );
    assert_eq!(
        school.admin.get("/students").await.json()[0]["balance_minor"],
        0
    );
}
