use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, get_path, list_numbers, list_page_numbers};

async fn search_numbers(school: &TestSchool, query: &str) -> Vec<Value> {
    let encoded_query: String = url::form_urlencoded::byte_serialize(query.as_bytes()).collect();
    list_numbers(&school.staff, &format!("q={encoded_query}")).await
}

async fn create_descriptions(school: &TestSchool, descriptions: &[&str]) {
    for description in descriptions {
        school
            .create_pending(json!({"description": description}))
            .await;
    }
}

#[sqlx::test]
async fn text_matches_ignoring_case_and_accents_in_any_script(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for (description, queries) in [
        ("Étude books", ["étude", "ÉTUDE", "etude"]),
        ("Łukasz and Søren", ["lukasz", "SOREN", "søren"]),
        ("Hauptstraße", ["strasse", "STRASSE", "straße"]),
        (
            "Nguyễn Đức",
            ["nguyen duc", "NGUYỄN", "nguye\u{302}\u{303}n"],
        ),
        ("Işık İzmir", ["isik", "IŞIK", "izmir"]),
        ("Μουσικής", ["μουσικης", "ΜΟΥΣΙΚΗΣ", "ΜΟΥΣ"]),
        ("Ёлка", ["елка", "ЁЛКА", "ёлка"]),
        ("مُوسِيقَى", ["موسيقى", "مُوسِيقَى", "موسي"]),
        ("שִׁעוּר", ["שעור", "שִׁעוּר", "שע"]),
        ("ピアノ月謝", ["ピアノ", "ﾋﾟｱﾉ", "謝"]),
        ("Mia’s\n  cello", ["mia's", "mia’s cello", " MIA'S  CELLO "]),
    ] {
        let transaction = school
            .create_pending(json!({"description": description}))
            .await;
        let expected_number = transaction["number"].as_i64().unwrap();
        for query in queries {
            assert_eq!(
                search_numbers(&school, query).await,
                [expected_number],
                "{query}"
            );
        }
    }
}

#[sqlx::test]
async fn wildcard_characters_match_only_themselves(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_descriptions(&school, &["10% off", "100 picks", "room_2", r"a\b"]).await;

    for (query, expected_number) in [("%", 1), ("％", 1), ("_", 3), (r"\", 4)] {
        assert_eq!(
            search_numbers(&school, query).await,
            [expected_number],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn a_blank_query_matches_every_transaction(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_draft().await;

    assert_eq!(search_numbers(&school, " ").await, [1]);
}

#[sqlx::test]
async fn an_amount_matches_in_each_supported_format(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for amount_minor in [4550, 455, 14_550] {
        school
            .create_pending(json!({"amount_minor": amount_minor}))
            .await;
    }

    for query in ["45.5", "45.50", "45,50", "$45.50"] {
        assert_eq!(search_numbers(&school, query).await, [1], "{query}");
    }
}

#[sqlx::test]
async fn an_amount_is_compared_with_each_transactions_own_exponent(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for currency in ["USD", "JPY"] {
        school.update_settings(json!({"currency": currency})).await;
        for amount_minor in [8000, 800_000] {
            school
                .create_pending(json!({"currency": currency, "amount_minor": amount_minor}))
                .await;
        }
    }

    assert_eq!(search_numbers(&school, "8000").await, [3, 2]);
}

#[sqlx::test]
async fn digits_match_both_amounts_and_descriptions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_pending(json!({"amount_minor": 10_000})).await;
    create_descriptions(&school, &["100 picks", "Strings"]).await;

    assert_eq!(search_numbers(&school, "100").await, [2, 1]);
}

#[sqlx::test]
async fn amount_and_description_matches_are_paged_together_once_each(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for (date, amount_minor, description) in [
        ("2026-03-01", 1, "Room 7"),
        ("2026-03-02", 700, "Reeds"),
        ("2026-03-03", 700, "Room 7"),
        ("2026-03-04", 1, "Room 7"),
        ("2026-03-05", 700, "Reeds"),
    ] {
        let fields =
            json!({"date": date, "amount_minor": amount_minor, "description": description});
        school.create_pending(fields).await;
    }

    let pages = list_page_numbers(&school.staff, "/transactions?q=7&limit=2").await;

    assert_eq!(pages, [vec![5, 4], vec![3, 2], vec![1]]);
}

#[sqlx::test]
async fn a_hash_and_digits_match_the_transaction_number(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_descriptions(&school, &["Picks", "Strings", "Reeds"]).await;

    assert_eq!(search_numbers(&school, "#2").await, [2]);
}

#[sqlx::test]
async fn every_word_must_match_in_any_order(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_descriptions(&school, &["Violin and cello strings", "Violin bow"]).await;

    assert_eq!(search_numbers(&school, "strings violin").await, [1]);
}

#[sqlx::test]
async fn each_word_matches_the_description_or_the_category(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let category_id = school.get_category_id("Utilities");
    for description in [None, Some("Water")] {
        school
            .create_pending(json!({"category_id": category_id, "description": description}))
            .await;
    }
    create_descriptions(&school, &["Water"]).await;

    assert_eq!(search_numbers(&school, "Utilities").await, [2, 1]);
    assert_eq!(search_numbers(&school, "water útil").await, [2]);
}

#[sqlx::test]
async fn a_word_without_a_trigram_matches(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_descriptions(&school, &["Mixer QX1202", "Reeds…"]).await;

    assert_eq!(search_numbers(&school, "qx").await, [1]);
    assert_eq!(search_numbers(&school, "...").await, [2]);
}

#[sqlx::test]
async fn matches_inside_and_beyond_the_scanned_rows_are_paged_once_each(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_descriptions(&school, &["Accordion"; 2]).await;
    create_descriptions(&school, &["Reeds"; 21]).await;
    create_descriptions(&school, &["Accordion"; 2]).await;

    let pages = list_page_numbers(&school.staff, "/transactions?q=accordion&limit=1").await;

    assert_eq!(pages, [[25], [24], [2], [1]]);
}

#[sqlx::test]
async fn a_number_finds_a_deleted_transaction_for_an_admin(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for description in ["Hall", "Replaces #1"] {
        let path = get_path(
            &school
                .create_approved(json!({"description": description}))
                .await,
        );
        school.admin.delete(&path).await.assert_success();
    }

    assert_eq!(list_numbers(&school.admin, "q=%231").await, [1]);
}
