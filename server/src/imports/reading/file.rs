//! Recognizes a file by its content, and selects the sheet to read.

use infer::MatcherType;

use super::delimited::read_delimited;
use super::header::has_records;
use super::table::Table;
use super::workbook::Workbook;
use super::workbook_limits::check_archive;
use crate::imports::file_error::FileError;
use crate::imports::models::ImportKind;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
/// The container of both XLS and encrypted XLSX.
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xd0\xcf\x11\xe0";
const MAX_SEARCHED_SHEET_COUNT: usize = 10;

#[derive(Default)]
pub struct FileContent {
    /// Empty for a text file.
    pub sheet_names: Vec<String>,
    pub sheet_index: usize,
    pub table: Table,
}

/// Must succeed once before `read_file` receives `content`.
pub fn check_file(content: &[u8]) -> Result<(), FileError> {
    if content.starts_with(ZIP_SIGNATURE) {
        return check_archive(content);
    }
    if content.starts_with(COMPOUND_FILE_SIGNATURE) {
        return Err(match Workbook::open(content) {
            Err(FileError::Protected) => FileError::Protected,
            _ => FileError::WorkbookFormat,
        });
    }
    match infer::get(content) {
        // Some programs save HTML or XML under the extension .xls.
        Some(format) if format.matcher_type() == MatcherType::Text => {
            Err(FileError::WorkbookFormat)
        }
        Some(format) if format.extension() == "pdf" || is_binary(content) => {
            Err(FileError::NotSpreadsheet)
        }
        _ => Ok(()),
    }
}

/// A signature alone is not enough: text that starts with "BM" has that of a bitmap.
fn is_binary(content: &[u8]) -> bool {
    let (text, _, has_errors) = encoding_rs::UTF_8.decode(content);
    has_errors || text.contains('\0')
}

/// Without a valid `sheet_index`, reads the first sheet that has records of `kind`.
pub fn read_file(
    content: &[u8],
    kind: ImportKind,
    sheet_index: Option<usize>,
) -> Result<FileContent, FileError> {
    if !content.starts_with(ZIP_SIGNATURE) {
        let table = read_delimited(content)?;
        if table.list_rows().len() == 0 {
            return Err(FileError::Empty);
        }
        return Ok(FileContent {
            table,
            ..FileContent::default()
        });
    }
    let mut workbook = Workbook::open(content)?;
    let sheet_names = workbook.list_sheet_names();
    let (sheet_index, table) = match sheet_index.filter(|&index| index < sheet_names.len()) {
        Some(index) => (index, workbook.read_sheet(&sheet_names[index])?),
        None => select_sheet(&mut workbook, &sheet_names, kind)?,
    };
    Ok(FileContent {
        sheet_names,
        sheet_index,
        table,
    })
}

fn select_sheet(
    workbook: &mut Workbook,
    sheet_names: &[String],
    kind: ImportKind,
) -> Result<(usize, Table), FileError> {
    let mut first_filled_index = None;
    for (index, name) in sheet_names
        .iter()
        .enumerate()
        .take(MAX_SEARCHED_SHEET_COUNT)
    {
        let table = workbook.read_sheet(name)?;
        if has_records(&table, kind) {
            return Ok((index, table));
        }
        if table.list_rows().len() > 0 {
            first_filled_index.get_or_insert(index);
        }
    }
    let index = first_filled_index.ok_or(FileError::Empty)?;
    Ok((index, workbook.read_sheet(&sheet_names[index])?))
}
