from io import BytesIO

from PIL import Image


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", color=0, **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def open_image(response):
    assert response.status_code == 200, response.content
    return Image.open(BytesIO(response.content))
