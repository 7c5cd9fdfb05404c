//! A workbook of the students, with what each owes.

use axum::extract::State;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use rust_xlsxwriter::{Format, Workbook, Worksheet, XlsxError};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::ExportFormat;
use super::table::Amount;
use super::workbook_formats::{get_amount_pattern, write_table_header};
use crate::error::{ApiError, ApiResult};
use crate::identity::AdminUser;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::students::enrollments::models::Enrollment;
use crate::ledger::students::models::Student;
use crate::ledger::students::queries::list_students;
use crate::state::AppState;

const COLUMNS: [(&str, u8); 9] = [
    ("Name", 28),
    ("Subject", 20),
    ("Teacher", 22),
    ("Amount owed", 17),
    ("Waiting for approval", 23),
    ("To collect", 14),
    ("Currency", 12),
    ("Status", 11),
    ("Note", 44),
];

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(export_students))
}

/// Exports every student with their balance.
#[utoipa::path(
    get,
    path = "/exports/students",
    tag = "exports",
    security(("bearer" = ["admin"])),
    responses((
        status = OK,
        description = "The file",
        content_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    )),
)]
async fn export_students(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
) -> ApiResult<Response> {
    let mut connection = state.pool.acquire().await?;
    let settings = load_settings(&mut *connection).await?;
    let students = list_students(&mut connection, &admin, None, state.clock.now()).await?;
    let writer = tokio::task::spawn_blocking(move || {
        let mut workbook = Workbook::new();
        workbook.push_worksheet(build_sheet(&students, &settings)?);
        workbook.save_to_buffer()
    });
    let content = writer.await.map_err(ApiError::internal)??;
    let headers = [
        (header::CONTENT_TYPE, ExportFormat::Xlsx.get_mime()),
        (
            header::CONTENT_DISPOSITION,
            "attachment; filename=\"students.xlsx\"",
        ),
    ];
    Ok((headers, content).into_response())
}

fn build_sheet(students: &[Student], settings: &Settings) -> Result<Worksheet, XlsxError> {
    let exponent = settings.currency_exponent;
    let amount_format = Format::new().set_num_format(get_amount_pattern(exponent));
    let mut sheet = Worksheet::new();
    write_table_header(sheet.set_name("Students")?, &COLUMNS)?;
    for (row, student) in (1..).zip(students) {
        let balance_minor = student.balance_minor.unwrap_or_default();
        let pending_minor = student.pending_minor.unwrap_or_default();
        let to_collect_minor = (balance_minor - pending_minor).max(0);
        let amounts = [balance_minor, pending_minor, to_collect_minor].map(|minor_units| {
            Amount {
                minor_units,
                exponent,
            }
            .to_major_units()
        });
        let status = if student.archived {
            "Archived"
        } else {
            "Active"
        };
        sheet
            .write_string(row, 0, &student.name)?
            .write_string(row, 1, join_distinct(student, |item| &item.subject))?
            .write_string(row, 2, join_distinct(student, |item| &item.teacher_name))?
            .write_row_with_format(row, 3, amounts, &amount_format)?
            .write_string(row, 6, &settings.currency)?
            .write_string(row, 7, status)?
            .write_string(row, 8, student.note.as_deref().unwrap_or_default())?;
    }
    sheet.autofilter(0, 0, students.len() as u32, COLUMNS.len() as u16 - 1)?;
    Ok(sheet)
}

fn join_distinct(student: &Student, get_text: fn(&Enrollment) -> &Option<String>) -> String {
    let mut texts: Vec<&str> = student
        .enrollments
        .iter()
        .filter_map(|enrollment| get_text(enrollment).as_deref())
        .collect();
    texts.sort_unstable();
    texts.dedup();
    texts.join(", ")
}
