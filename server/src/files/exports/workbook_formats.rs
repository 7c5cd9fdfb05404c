//! The formats that both sheets of a workbook share.

use rust_xlsxwriter::{Color, Format, FormatAlign, Worksheet};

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
