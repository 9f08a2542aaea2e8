import io

from PIL import Image


def build_image(size=(60, 40), mode="RGB", image_format="JPEG", **options):
    buffer = io.BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()
