use std::fs;
use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{ExtendedColorType, ImageEncoder, ImageFormat, Rgb, RgbImage, Rgba, RgbaImage};
use serde_json::Value;
use sqlx::PgPool;

use super::fixtures::{JPEG, PDF, get_media_path, upload_file};
use crate::ledger::fixtures::TestSchool;
use crate::support::{TestClient, TestResponse};

/// A big-endian TIFF header and one tag: orientation (0x0112) 6, a clockwise quarter turn.
const ROTATED_EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

fn encode_jpeg(width: u32, height: u32, exif: &[u8]) -> Vec<u8> {
    let mut content = Vec::new();
    let mut encoder = JpegEncoder::new(&mut content);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    let image = RgbImage::new(width, height);
    encoder
        .write_image(&image, width, height, ExtendedColorType::Rgb8)
        .unwrap();
    content
}

fn encode_png(image: &RgbaImage) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    image.write_to(&mut content, ImageFormat::Png).unwrap();
    content.into_inner()
}

async fn attach_to_draft(school: &TestSchool, content: &[u8]) -> Value {
    let draft = school.create_draft().await;
    upload_file(&school.staff, &draft, content).await.json()
}

async fn get_thumbnail(user: &TestClient, attachment: &Value) -> TestResponse {
    let path = format!("{}?size=thumbnail", get_media_path(attachment));
    user.get(&path).await
}

async fn upload_and_get_thumbnail(pool: PgPool, content: &[u8]) -> TestResponse {
    let school = TestSchool::new(pool).await;
    get_thumbnail(&school.admin, &attach_to_draft(&school, content).await).await
}

fn decode_thumbnail(response: &TestResponse) -> RgbImage {
    response.assert_success();
    assert_eq!(response.headers["content-type"], "image/jpeg");
    let image = image::load_from_memory_with_format(&response.body, ImageFormat::Jpeg);
    image.unwrap().into_rgb8()
}

#[sqlx::test]
async fn a_photo_is_scaled_down_with_its_aspect_ratio(pool: PgPool) {
    let response = upload_and_get_thumbnail(pool, &encode_jpeg(480, 640, &[])).await;

    assert_eq!(decode_thumbnail(&response).dimensions(), (240, 320));
}

#[sqlx::test]
async fn the_exif_orientation_is_applied(pool: PgPool) {
    let response = upload_and_get_thumbnail(pool, &encode_jpeg(40, 30, ROTATED_EXIF)).await;

    assert_eq!(decode_thumbnail(&response).dimensions(), (30, 40));
}

#[sqlx::test]
async fn transparent_pixels_become_white(pool: PgPool) {
    let response = upload_and_get_thumbnail(pool, &encode_png(&RgbaImage::new(8, 8))).await;

    assert_eq!(decode_thumbnail(&response)[(4, 4)], Rgb([255; 3]));
}

#[sqlx::test]
async fn a_detailed_image_is_compressed_to_15_kilobytes(pool: PgPool) {
    let noise = RgbaImage::from_fn(240, 320, |x, y| {
        let gray = 190 + ((x * x * 31 + y * y * 17 + x * y * 13) % 61) as u8;
        Rgba([gray, gray, gray, u8::MAX])
    });

    let response = upload_and_get_thumbnail(pool, &encode_png(&noise)).await;

    response.assert_success();
    assert!(response.body.len() <= 15_000, "{}", response.body.len());
}

#[sqlx::test]
async fn a_pdf_has_no_thumbnail(pool: PgPool) {
    let response = upload_and_get_thumbnail(pool, PDF).await;

    response.assert_error(415, "unsupported_media_type");
}

#[sqlx::test]
async fn a_corrupt_image_has_no_thumbnail(pool: PgPool) {
    let response = upload_and_get_thumbnail(pool, JPEG).await;

    response.assert_error(415, "unsupported_media_type");
}

#[sqlx::test]
async fn an_image_over_the_memory_limit_is_not_decoded(pool: PgPool) {
    let mut content = encode_jpeg(8, 8, &[]);
    let frame_marker_index = content.windows(2).position(|bytes| bytes == b"\xff\xc0");
    let dimensions = &mut content[frame_marker_index.unwrap() + 5..][..4];
    dimensions.copy_from_slice(&10_000_u16.to_be_bytes().repeat(2));

    let response = upload_and_get_thumbnail(pool, &content).await;

    response.assert_error(415, "unsupported_media_type");
    assert!(response.text().contains("limit"), "{}", response.text());
}

#[sqlx::test]
async fn a_second_request_reads_the_cache(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let attachment = attach_to_draft(&school, &encode_jpeg(8, 8, &[])).await;
    get_thumbnail(&school.staff, &attachment).await;
    let cache_directory = school.app.state.config.media_directory.join("thumbnails");
    let cache_entry = fs::read_dir(cache_directory).unwrap().next().unwrap();
    fs::write(cache_entry.unwrap().path(), "cached").unwrap();

    let response = get_thumbnail(&school.staff, &attachment).await;

    assert_eq!(response.body, "cached");
}

#[sqlx::test]
async fn another_staff_member_cannot_download_a_cached_thumbnail(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let attachment = attach_to_draft(&school, &encode_jpeg(8, 8, &[])).await;
    get_thumbnail(&school.staff, &attachment).await;

    let other_staff = school.add_staff().await;
    let response = get_thumbnail(&other_staff, &attachment).await;

    response.assert_error(404, "not_found");
}
