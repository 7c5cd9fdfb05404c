use sqlx::PgPool;

use crate::support::TestApp;

const PAGE_PATHS: [&str; 2] = ["/legal/privacy", "/legal/terms"];

#[sqlx::test]
async fn each_page_names_the_school_and_the_support_address(pool: PgPool) {
    let app = TestApp::new(pool);
    app.execute_sql("UPDATE settings SET school_name = 'École Ravel'")
        .await;

    for path in PAGE_PATHS {
        let response = app.anonymous.get(path).await;

        assert_eq!(response.headers["content-type"], "text/html; charset=utf-8");
        assert!(response.text().contains("École Ravel"));
        assert!(response.text().contains("support@school.test"));
    }
}

#[sqlx::test]
async fn the_school_name_is_escaped(pool: PgPool) {
    let app = TestApp::new(pool);
    app.execute_sql("UPDATE settings SET school_name = '<script>Keys'")
        .await;

    for path in PAGE_PATHS {
        let html = app.anonymous.get(path).await.text();

        assert!(html.contains("&#60;script&#62;Keys"));
        assert!(!html.contains("<script>"));
    }
}

#[sqlx::test]
async fn the_theme_parameter_selects_the_colors(pool: PgPool) {
    let app = TestApp::new(pool);

    let html = app.anonymous.get("/legal/terms?theme=dark").await.text();

    assert!(html.contains(r#"<html lang="en" class="dark">"#));
}
