from io import BytesIO

from PIL import Image, ImageOps
from rest_framework.exceptions import ValidationError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 85


def convert_to_jpeg(content: bytes, *, max_side_pixels: int) -> bytes:
    """Decode `content`, and return it as an upright JPEG that holds no metadata."""
    image = _decode_image(content, max_side_pixels)
    # Pillow would copy the comment from `info` to the new file.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes, max_side_pixels: int) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail((max_side_pixels, max_side_pixels))
            return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_PIXEL_COUNT:,} pixels."
        raise ValidationError(message, code="too_many_pixels") from error
    except Exception as error:
        # Pillow's decoders report damaged data with many unrelated exception types.
        message = f"The body is not a complete image in one of {', '.join(ACCEPTED_FORMATS)}."
        raise ValidationError(message, code="invalid_image") from error
