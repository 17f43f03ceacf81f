from io import BytesIO

from PIL import Image


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def open_image(response):
    assert response.status_code == 200, response.content
    return Image.open(BytesIO(response.content))
