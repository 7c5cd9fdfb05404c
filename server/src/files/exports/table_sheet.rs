//! A landscape sheet that holds one table under a frozen header.

use rust_xlsxwriter::{
    ColNum, Color, Format, FormatAlign, FormatBorder, RowNum, Url, Workbook, Worksheet, XlsxError,
};

use super::row_height::{LINE_HEIGHT, estimate_text_height};
use super::table::{Cell, Column};
use super::workbook_formats::{
    build_header_format, build_note_format, build_total_format, get_amount_pattern,
};

/// Two lines: a filter button covers the end of the lower one.
const HEADER_ROW_HEIGHT: u8 = 31;
const ROW_BORDER_COLOR: Color = Color::RGB(0xD1D5DB);

pub struct TableSheet {
    sheet: Worksheet,
    last_row: RowNum,
    columns: Vec<Column>,
    formats: CellFormats,
}

impl TableSheet {
    /// Rows go to a temporary file as they are added, so memory does not grow with their count.
    pub fn new(workbook: &mut Workbook, name: &str, columns: &[Column]) -> Result<Self, XlsxError> {
        Self::from_worksheet(
            workbook.new_worksheet_with_constant_memory()?,
            name,
            columns,
        )
    }

    pub fn from_worksheet(
        mut sheet: Worksheet,
        name: &str,
        columns: &[Column],
    ) -> Result<Self, XlsxError> {
        sheet
            .set_name(name)?
            .set_landscape()
            .set_freeze_panes(1, 0)?
            .set_repeat_rows(0, 0)?
            .set_row_height(0, HEADER_ROW_HEIGHT)?;
        for (index, column) in (0..).zip(columns) {
            let format = align_format(build_header_format(), column.alignment).set_text_wrap();
            sheet
                .set_column_width(index, column.width)?
                .write_string_with_format(0, index, column.title, &format)?;
        }
        let row_format = Format::new()
            .set_border_bottom(FormatBorder::Thin)
            .set_border_bottom_color(ROW_BORDER_COLOR);
        Ok(Self {
            sheet,
            last_row: 0,
            columns: columns.to_vec(),
            formats: CellFormats::new(row_format),
        })
    }

    pub fn get_row_count(&self) -> RowNum {
        self.last_row
    }

    pub fn add_row<'a>(
        &mut self,
        cells: impl IntoIterator<Item = Cell<'a>>,
    ) -> Result<(), XlsxError> {
        self.last_row += 1;
        write_cells(
            &mut self.sheet,
            self.last_row,
            cells,
            &self.columns,
            &self.formats,
        )
    }

    pub fn add_total_row<'a>(
        &mut self,
        cells: impl IntoIterator<Item = Cell<'a>>,
    ) -> Result<(), XlsxError> {
        self.last_row += 1;
        let formats = CellFormats::new(build_total_format());
        write_cells(
            &mut self.sheet,
            self.last_row,
            cells,
            &self.columns,
            &formats,
        )
    }

    pub fn add_blank_row(&mut self) {
        self.last_row += 1;
    }

    pub fn add_note(&mut self, text: &str) -> Result<(), XlsxError> {
        self.last_row += 1;
        self.sheet
            .write_string_with_format(self.last_row, 0, text, &build_note_format())?;
        Ok(())
    }

    /// Writes to the row that was added last.
    pub fn add_link(&mut self, column: ColNum, url: Url) -> Result<(), XlsxError> {
        let format = Format::new().set_hyperlink().set_align(FormatAlign::Top);
        self.sheet
            .write_url_with_format(self.last_row, column, url, &format)?;
        Ok(())
    }

    pub fn into_worksheet(self) -> Worksheet {
        self.sheet
    }

    pub fn into_filterable_worksheet(mut self) -> Result<Worksheet, XlsxError> {
        self.sheet
            .autofilter(0, 0, self.last_row, self.columns.len() as ColNum - 1)?;
        Ok(self.sheet)
    }
}

struct CellFormats {
    text: Format,
    date: Format,
    whole_amount: Format,
    decimal_amount: Format,
}

impl CellFormats {
    fn new(base: Format) -> Self {
        let left = align_format(base.clone(), FormatAlign::Left);
        let right = align_format(base, FormatAlign::Right);
        Self {
            text: left.clone().set_text_wrap(),
            date: left.set_num_format("yyyy-mm-dd"),
            whole_amount: right.clone().set_num_format(get_amount_pattern(0)),
            decimal_amount: right.set_num_format(get_amount_pattern(2)),
        }
    }
}

/// The indent separates a right-aligned cell from the left-aligned one after it.
fn align_format(format: Format, alignment: FormatAlign) -> Format {
    format
        .set_align(FormatAlign::Top)
        .set_align(alignment)
        .set_indent(u8::from(alignment == FormatAlign::Right))
}

fn write_cells<'a>(
    sheet: &mut Worksheet,
    row: RowNum,
    cells: impl IntoIterator<Item = Cell<'a>>,
    columns: &[Column],
    formats: &CellFormats,
) -> Result<(), XlsxError> {
    let mut height = LINE_HEIGHT;
    for (column, cell) in (0..).zip(cells) {
        match cell {
            Cell::Text(text) => {
                let width = columns[usize::from(column)].width;
                height = height.max(estimate_text_height(&text, width));
                sheet.write_string_with_format(row, column, text, &formats.text)
            }
            Cell::Integer(integer) => {
                sheet.write_number_with_format(row, column, integer, &formats.text)
            }
            Cell::Date(date) => sheet.write_datetime_with_format(row, column, date, &formats.date),
            Cell::Amount(amount) => {
                let format = match amount.exponent {
                    0 => &formats.whole_amount,
                    _ => &formats.decimal_amount,
                };
                sheet.write_number_with_format(row, column, amount.to_major_units(), format)
            }
        }?;
    }
    if height > LINE_HEIGHT {
        sheet.set_row_height(row, height)?;
    }
    Ok(())
}
