<?php
return [
    'wheel' => 'First go on the wheel',
    'mugs' => 'Mugs & jugs',
    'glaze' => 'Glazing for beginners',
    'tiles' => 'Glazed tiles',
];
