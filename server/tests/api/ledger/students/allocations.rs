use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::reload_student;
use crate::ledger::fixtures::{TestSchool, get_path, list_numbers, post_action};

async fn create_school_with_siblings(pool: PgPool) -> (TestSchool, Value, Value) {
    let school = TestSchool::new(pool).await;
    let ben = school.add_student("Ben Clarke", json!([])).await;
    let zoe = school.add_student("Zoë Clarke", json!([])).await;
    (school, ben, zoe)
}

#[sqlx::test]
async fn each_sibling_is_credited_with_their_share(pool: PgPool) {
    let (school, ben, zoe) = create_school_with_siblings(pool).await;

    school
        .create_approved(school.build_payment(&[(&ben, 300), (&zoe, 200)]))
        .await;

    assert_eq!(school.get_student_balance(&ben).await, -300);
    assert_eq!(school.get_student_balance(&zoe).await, -200);
}

#[sqlx::test]
async fn invalid_allocations_are_rejected(pool: PgPool) {
    let (school, ben, zoe) = create_school_with_siblings(pool).await;
    let six_students = [(); 6].map(|()| json!({"id": Uuid::new_v4()}));
    let mut wrong_sum = school.build_payment(&[(&ben, 300)]);
    wrong_sum["amount_minor"] = json!(301);
    let mut discounted_income = school.build_payment(&[(&ben, 300)]);
    discounted_income["allocations"][0]["discount_minor"] = json!(100);

    for payment in [
        wrong_sum,
        discounted_income,
        school.build_payment(&[(&ben, 300), (&ben, 200)]),
        school.build_payment(&[(&ben, 300), (&zoe, 0)]),
        school.build_payment(&[(&ben, 300), (&zoe, -100)]),
        school.build_payment(&six_students.each_ref().map(|student| (student, 100))),
    ] {
        let response = school.post_transaction(&school.staff, payment).await;
        response.assert_invalid_field("invalid_value", "allocations");
    }
}

#[sqlx::test]
async fn an_unknown_student_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let payment = school.build_payment(&[(&json!({"id": Uuid::new_v4()}), 300)]);

    let response = school.post_transaction(&school.staff, payment).await;

    response.assert_invalid_field("unknown_student", "allocations");
}

#[sqlx::test]
async fn an_archived_student_and_any_category_are_accepted(pool: PgPool) {
    let (school, ben, _) = create_school_with_siblings(pool).await;
    school.archive_student(&ben).await;
    let mut payment = school.build_payment(&[(&ben, 300)]);
    payment["category_id"] = json!(school.get_category_id("Events"));

    school.create_approved(payment).await;

    assert_eq!(school.get_student_balance(&ben).await, -300);
}

#[sqlx::test]
async fn an_edit_moves_the_payment_to_another_student(pool: PgPool) {
    let (school, ben, zoe) = create_school_with_siblings(pool).await;
    let payment = school.add_payment(&school.staff, &ben, 300).await;
    post_action(&school.staff, &payment, "withdraw")
        .await
        .assert_success();

    let changes = school.build_payment(&[(&zoe, 300)]);
    school
        .staff
        .patch(&get_path(&payment), changes)
        .await
        .assert_success();
    post_action(&school.staff, &payment, "submit")
        .await
        .assert_success();
    post_action(&school.admin, &payment, "approve")
        .await
        .assert_success();

    assert_eq!(school.get_student_balance(&ben).await, 0);
    assert_eq!(school.get_student_balance(&zoe).await, -300);
}

#[sqlx::test]
async fn the_list_filters_by_student(pool: PgPool) {
    let (school, ben, zoe) = create_school_with_siblings(pool).await;
    school.add_payment(&school.admin, &ben, 300).await;
    school.add_payment(&school.admin, &zoe, 300).await;

    let query = format!("student={}", zoe["id"].as_str().unwrap());

    assert_eq!(list_numbers(&school.admin, &query).await, [2]);
}

#[sqlx::test]
async fn a_search_matches_student_names(pool: PgPool) {
    let (school, ben, zoe) = create_school_with_siblings(pool).await;
    school.add_payment(&school.admin, &ben, 300).await;
    school.add_payment(&school.admin, &zoe, 300).await;

    assert_eq!(list_numbers(&school.admin, "q=clarke+zoe").await, [2]);
}

#[sqlx::test]
async fn a_two_letter_search_matches_any_allocated_student(pool: PgPool) {
    let (school, ben, zoe) = create_school_with_siblings(pool).await;
    school.add_payment(&school.admin, &ben, 300).await;
    school.add_payment(&school.admin, &zoe, 300).await;
    school
        .create_approved(school.build_payment(&[(&ben, 300), (&zoe, 200)]))
        .await;

    assert_eq!(list_numbers(&school.admin, "q=zo").await, [3, 2]);
}

#[sqlx::test]
async fn the_same_student_amount_and_date_is_a_possible_duplicate(pool: PgPool) {
    let (school, ben, _) = create_school_with_siblings(pool).await;
    let first = school.add_payment(&school.staff, &ben, 300).await;

    let second = school.add_payment(&school.admin, &ben, 300).await;

    assert_eq!(second["possible_duplicate"]["id"], first["id"]);
}

#[sqlx::test]
async fn a_payment_that_repeats_a_share_is_a_possible_duplicate(pool: PgPool) {
    let (school, ben, zoe) = create_school_with_siblings(pool).await;
    let first = school
        .create_pending(school.build_payment(&[(&ben, 300), (&zoe, 200)]))
        .await;

    let second = school.add_payment(&school.admin, &ben, 300).await;

    assert_eq!(second["possible_duplicate"]["id"], first["id"]);
}

#[sqlx::test]
async fn equal_payments_by_different_students_are_not_duplicates(pool: PgPool) {
    let (school, ben, zoe) = create_school_with_siblings(pool).await;

    for student in [ben, zoe] {
        let mut payment = school.build_payment(&[(&student, 300)]);
        payment["description"] = json!("January");

        assert_eq!(
            school.create_approved(payment).await["possible_duplicate"],
            Value::Null
        );
    }
}

#[sqlx::test]
async fn a_rejected_payment_is_named_only_to_its_creator(pool: PgPool) {
    let (school, ben, _) = create_school_with_siblings(pool).await;
    let payment = school.add_payment(&school.staff, &ben, 300).await;

    post_action(&school.admin, &payment, "reject")
        .await
        .assert_success();

    let for_creator = reload_student(&school.staff, &ben).await;
    let for_admin = reload_student(&school.admin, &ben).await;
    assert_eq!(for_creator["unsubmitted_payment"]["id"], payment["id"]);
    assert_eq!(for_admin.get("unsubmitted_payment"), None);
}
