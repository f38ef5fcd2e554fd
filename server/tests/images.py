from io import BytesIO

from PIL import Image


def create_image(image_format="JPEG", size=(80, 40), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()
