//! The formats that the sheets of a workbook share.

use rust_xlsxwriter::{Color, Format, FormatAlign, Worksheet};

const HEADER_COLOR: Color = Color::RGB(0x4F46E5);
const TOTAL_COLOR: Color = Color::RGB(0xE0E7FF);
const NOTE_COLOR: Color = Color::RGB(0x4B5563);

pub fn build_header_format() -> Format {
    Format::new()
        .set_bold()
        .set_font_color(Color::White)
        .set_background_color(HEADER_COLOR)
        .set_align(FormatAlign::VerticalCenter)
}

pub fn build_total_format() -> Format {
    Format::new().set_bold().set_background_color(TOTAL_COLOR)
}

pub fn build_note_format() -> Format {
    Format::new().set_font_color(NOTE_COLOR)
}

pub fn get_amount_pattern(exponent: i16) -> &'static str {
    if exponent == 0 { "#,##0" } else { "#,##0.00" }
}

/// Prints `sheet` one page wide, with the school, the sheet's name and `dates` on every page.
pub fn set_print_layout(sheet: &mut Worksheet, school_name: &str, dates: &str) {
    // In a page header, a single `&` starts a control code.
    let school_name = school_name.replace('&', "&&");
    sheet
        .set_print_fit_to_pages(1, 0)
        .set_margins(0.4, 0.4, 0.75, 0.7, 0.4, 0.4)
        .set_header(format!("&L{school_name}&R&[Tab] · {dates}"))
        .set_footer("&RPage &[Page] of &[Pages]");
}
