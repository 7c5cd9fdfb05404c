//! The formats that the sheets of a workbook share.

use rust_xlsxwriter::{Color, Format, FormatAlign, Worksheet, XlsxError};

const HEADER_COLOR: Color = Color::RGB(0x4F46E5);
pub const SECTION_COLOR: Color = Color::RGB(0xE0E7FF);
pub const HEADER_ROW_HEIGHT: u8 = 22;

pub fn build_header_format() -> Format {
    Format::new()
        .set_bold()
        .set_font_color(Color::White)
        .set_background_color(HEADER_COLOR)
        .set_align(FormatAlign::VerticalCenter)
}

pub fn get_amount_pattern(exponent: i16) -> &'static str {
    if exponent == 0 { "#,##0" } else { "#,##0.00" }
}

/// Prints `sheet` one landscape page wide.
pub fn set_print_layout(sheet: &mut Worksheet) {
    sheet.set_landscape().set_print_fit_to_pages(1, 0);
}

/// Writes a frozen header row. `columns` holds each column's title and width in characters.
pub fn write_table_header(sheet: &mut Worksheet, columns: &[(&str, u8)]) -> Result<(), XlsxError> {
    set_print_layout(sheet);
    sheet
        .set_freeze_panes(1, 0)?
        .set_repeat_rows(0, 0)?
        .set_row_height(0, HEADER_ROW_HEIGHT)?;
    for (column, &(title, width)) in (0..).zip(columns) {
        sheet
            .set_column_width(column, width)?
            .write_string_with_format(0, column, title, &build_header_format())?;
    }
    Ok(())
}
