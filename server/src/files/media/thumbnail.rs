//! JPEG previews of image receipts, rendered on the first request and cached on disk.

use std::fs::File;
use std::io::BufReader;

use image::codecs::jpeg::JpegEncoder;
use image::{
    DynamicImage, ImageDecoder, ImageFormat, ImageReader, ImageResult, Limits, Rgba, RgbaImage,
    imageops,
};
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::files::storage::MediaStorage;

const MAX_SIDE_PIXELS: u32 = 320;
const TARGET_BYTES: usize = 15_000;
const JPEG_QUALITIES: [u8; 4] = [70, 55, 40, 25];
const MAX_SOURCE_SIDE_PIXELS: u32 = 16_384;
/// 22 megapixels of 8-bit RGB.
const MAX_DECODED_BYTES: u64 = 64 * 1024 * 1024;

/// Bounds the process's memory for decoded images.
static RENDER_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn load_thumbnail(
    storage: MediaStorage,
    media_public_id: Uuid,
    receipt: File,
    mime: &str,
) -> ApiResult<Vec<u8>> {
    let format = ImageFormat::from_mime_type(mime).ok_or_else(|| {
        ApiError::UnsupportedMediaType(format!("a file of type {mime} has no thumbnail"))
    })?;
    if let Ok(thumbnail) = tokio::fs::read(storage.get_thumbnail_path(media_public_id)).await {
        return Ok(thumbnail);
    }
    let permit = RENDER_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let task = spawn_blocking(move || {
        // The task owns the permit, because it keeps running if the request is cancelled.
        let _permit = permit;
        let thumbnail = render_thumbnail(receipt, format).map_err(|error| {
            ApiError::UnsupportedMediaType(format!("the image cannot be decoded: {error}"))
        })?;
        if let Err(error) = storage.save_thumbnail(media_public_id, &thumbnail) {
            tracing::warn!(%error, "cannot cache a thumbnail");
        }
        Ok(thumbnail)
    });
    task.await.map_err(ApiError::internal)?
}

fn render_thumbnail(receipt: File, format: ImageFormat) -> ImageResult<Vec<u8>> {
    let mut decoder = build_decoder(receipt, format)?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    if image.width().max(image.height()) > MAX_SIDE_PIXELS {
        image = image.thumbnail(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS);
    }
    image.apply_orientation(orientation);

    // JPEG has no alpha channel, so the image is composited over white.
    let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut canvas, &image.into_rgba8(), 0, 0);
    encode_thumbnail(&canvas)
}

/// Uses the highest of `JPEG_QUALITIES` that fits `TARGET_BYTES`, or else the lowest.
fn encode_thumbnail(image: &RgbaImage) -> ImageResult<Vec<u8>> {
    let mut thumbnail = Vec::new();
    for quality in JPEG_QUALITIES {
        thumbnail.clear();
        JpegEncoder::new_with_quality(&mut thumbnail, quality).encode_image(image)?;
        if thumbnail.len() <= TARGET_BYTES {
            break;
        }
    }
    Ok(thumbnail)
}

fn build_decoder(receipt: File, format: ImageFormat) -> ImageResult<impl ImageDecoder> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SOURCE_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SOURCE_SIDE_PIXELS);
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::with_format(BufReader::new(receipt), format);
    reader.limits(limits.clone());
    let decoder = reader.into_decoder()?;
    // A decoder applies `max_alloc` to its own buffers, and not to the output buffer.
    limits.reserve(decoder.total_bytes())?;
    Ok(decoder)
}
