from io import BytesIO

from PIL import ExifTags, Image, ImageOps
from rest_framework.exceptions import ValidationError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 85


def convert_to_jpeg(content: bytes, *, max_side_pixels: int) -> bytes:
    """Decode `content`, and return it as an upright JPEG that holds no metadata."""
    image = _decode_image(content, max_side_pixels)
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes, max_side_pixels: int) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # Pillow's conversions clip 16-bit grey values instead of scaling them.
            source = image.point(_scale_to_8_bits).convert("L") if image.mode == "I;16" else image
            source.thumbnail((max_side_pixels, max_side_pixels))
            return _copy_upright_pixels(source)
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_PIXEL_COUNT:,} pixels."
        raise ValidationError(message, code="too_many_pixels") from error
    except Exception as error:
        # Pillow's decoders report damaged data with many unrelated exception types.
        message = f"The body is not a complete image in one of {', '.join(ACCEPTED_FORMATS)}."
        raise ValidationError(message, code="invalid_image") from error


def _scale_to_8_bits(value: int) -> float:
    return value / 256


def _copy_upright_pixels(source: Image.Image) -> Image.Image:
    """Draw `source` on a new white image, which leaves its transparency and metadata behind."""
    pixels = source.convert("RGBA")
    image = Image.new("RGB", source.size, "white")
    image.paste(pixels, mask=pixels)
    # exif_transpose(source) would rewrite every tag, and raise on one of the wrong type.
    image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation)
    ImageOps.exif_transpose(image, in_place=True)
    return image
