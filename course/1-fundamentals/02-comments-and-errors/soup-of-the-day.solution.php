<?php
echo "Lunch\n";
// echo "Lentil soup with flatbread\n";
echo "Salad\n";
