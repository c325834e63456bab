name: dishvane-ocr-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - fonttools
  - numpy
  - onnx
  - onnxruntime=*=*cpu*
  - pillow
  - py-opencv=*=headless*
