"""The XML documents of the national NFS-e standard, layout 1.02."""
