//! Bounds what a workbook unpacks to, before calamine loads any of it.

use std::io::{BufReader, Cursor, Read};

use quick_xml::events::Event;
use zip::ZipArchive;

use crate::imports::file_error::FileError;

const MEBIBYTE: u64 = 1024 * 1024;
const MAX_UNPACKED_BYTES: u64 = 200 * MEBIBYTE;
const MAX_ROW_BYTES: u64 = 8 * MEBIBYTE;
/// calamine keeps the parts with these suffixes in memory, at many times their size.
const PART_LIMITS: [(&str, u64); 5] = [
    ("sharedstrings.xml", 24 * MEBIBYTE),
    ("styles.xml", 2 * MEBIBYTE),
    ("workbook.xml", 2 * MEBIBYTE),
    ("theme1.xml", 2 * MEBIBYTE),
    (".rels", 8 * MEBIBYTE),
];
/// Parts that identify XLSB, OpenDocument and Numbers.
const OTHER_WORKBOOK_PARTS: [&str; 3] = ["xl/workbook.bin", "content.xml", "Index/Document.iwa"];

pub fn check_archive(content: &[u8]) -> Result<(), FileError> {
    let mut archive = ZipArchive::new(Cursor::new(content)).map_err(|_| FileError::Damaged)?;
    if OTHER_WORKBOOK_PARTS
        .iter()
        .any(|name| archive.index_for_name(name).is_some())
    {
        return Err(FileError::WorkbookFormat);
    }
    let mut remaining_bytes = MAX_UNPACKED_BYTES;
    let mut has_sheet = false;
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(|_| FileError::Damaged)?;
        let name = String::from_utf8_lossy(part.name_raw()).to_lowercase();
        // The zip crate fails a read beyond the declared size.
        let declared_bytes = part.size();
        if declared_bytes > get_part_limit(&name).min(remaining_bytes) {
            return Err(FileError::UnpackedTooLarge);
        }
        remaining_bytes -= declared_bytes;
        if name.contains("worksheets") && name.ends_with(".xml") {
            has_sheet = true;
            check_row_sizes(part)?;
        }
    }
    if has_sheet {
        Ok(())
    } else {
        Err(FileError::NotSpreadsheet)
    }
}

fn get_part_limit(name: &str) -> u64 {
    let limit = PART_LIMITS
        .iter()
        .find(|(suffix, _)| name.ends_with(suffix));
    limit.map_or(MAX_UNPACKED_BYTES, |&(_, max_bytes)| max_bytes)
}

/// calamine buffers a whole cell, however long it is.
fn check_row_sizes(sheet: impl Read) -> Result<(), FileError> {
    let mut reader = quick_xml::Reader::from_reader(BufReader::new(sheet).take(MAX_ROW_BYTES));
    let mut buffer = Vec::new();
    loop {
        buffer.clear();
        match reader.read_event_into(&mut buffer) {
            _ if reader.get_ref().limit() == 0 => return Err(FileError::UnpackedTooLarge),
            Ok(Event::End(tag)) if tag.local_name().as_ref() == "row" => {}
            Ok(Event::Empty(tag)) if tag.local_name().as_ref() == "row" => {}
            Ok(Event::Eof) => return Ok(()),
            Ok(_) => continue,
            Err(_) => return Err(FileError::Damaged),
        }
        reader.get_mut().set_limit(MAX_ROW_BYTES);
    }
}
