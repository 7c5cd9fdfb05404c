//! LibreOffice does not fit a row to its wrapped text on opening a file, so the height is estimated.

use rust_xlsxwriter::utility::cell_autofit_width;

/// In points, for the default font.
pub const LINE_HEIGHT: u32 = 15;
/// The limit of the file format, in points.
const MAX_ROW_HEIGHT: u32 = 409;
const PIXELS_PER_WIDTH_UNIT: u32 = 7;

pub fn estimate_text_height(text: &str, column_width: u8) -> u32 {
    let line_width = u32::from(column_width) * PIXELS_PER_WIDTH_UNIT;
    let line_count: u32 = text
        .lines()
        .map(|paragraph| count_lines(paragraph, line_width))
        .sum();
    (line_count * LINE_HEIGHT).min(MAX_ROW_HEIGHT)
}

fn count_lines(paragraph: &str, line_width: u32) -> u32 {
    // The position in pixels, as if all lines were laid end to end.
    let mut offset: u32 = 0;
    for word in paragraph.split_inclusive(' ') {
        let word_width: u32 = word.chars().map(get_pixel_width).sum();
        if offset % line_width + word_width > line_width {
            offset = offset.next_multiple_of(line_width);
        }
        offset += word_width;
    }
    offset.div_ceil(line_width).max(1)
}

fn get_pixel_width(character: char) -> u32 {
    let cell_padding = cell_autofit_width("");
    cell_autofit_width(character.encode_utf8(&mut [0; 4])) - cell_padding
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn text_wraps_at_spaces_at_line_breaks_and_inside_long_words() {
        for (text, line_count) in [
            ("1234 1234", 1),
            ("123456 123456 123456", 3),
            ("1\n\n1", 3),
            ("123456789012345678901", 3),
        ] {
            assert_eq!(
                estimate_text_height(text, 10),
                line_count * LINE_HEIGHT,
                "{text}"
            );
        }
    }

    #[test]
    fn the_height_stays_within_the_limit_of_the_format() {
        assert_eq!(estimate_text_height(&"1".repeat(500), 10), MAX_ROW_HEIGHT);
    }
}
